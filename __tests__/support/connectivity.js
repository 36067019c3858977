import {onlineManager} from '@tanstack/react-query';
import {act} from '@testing-library/react-native';
import {fakeApi} from './fakeApi';
import {fakeSocket} from './fakeSocket';

function setOnline(isOnline) {
  fakeApi.setReachable(isOnline);
  fakeSocket.setReachable(isOnline);
  act(() => onlineManager.setOnline(isOnline));
}

export function goOffline() {
  setOnline(false);
}

export function goOnline() {
  setOnline(true);
}
