import {AppRegistry} from 'react-native';

import App from '../App';
import {name as appName} from '../app.json';
import {setApiUrl} from './config/apiUrl';
import {registerNotificationHandlers} from './services/notificationHandlers';

/** Registers everything that the native projects start. */
export function registerApp({apiUrl, adapters}) {
  setApiUrl(apiUrl);
  registerNotificationHandlers(adapters);

  function Root() {
    return <App adapters={adapters} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
}
