import {Linking} from 'react-native';

/** Opens the page of the phone's Settings app that lists our permissions. */
export const systemSettings = {openAppSettings: () => Linking.openSettings()};
