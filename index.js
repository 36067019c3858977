import {createPhoneAdapters} from './src/adapters';
import {registerApp} from './src/registerApp';

registerApp({
  // babel.config.js validates and inlines this variable in a release bundle.
  apiUrl: process.env.WELLMET_API_URL,
  adapters: createPhoneAdapters(),
});
