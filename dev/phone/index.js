// The entry point of debug builds: the phone's adapters with test payments.
import {TurboModuleRegistry} from 'react-native';

import {createPhoneAdapters} from '../../src/adapters';
import {createPaymentProvider} from '../../src/adapters/payment/createPaymentProvider';
import {registerApp} from '../../src/registerApp';
import TestPaymentSheet from '../standIns/TestPaymentSheet';
import {getDevelopmentApiUrl} from './developmentApiUrl';

const {scriptURL} =
  TurboModuleRegistry.getEnforcing('SourceCode').getConstants();

registerApp({
  apiUrl: getDevelopmentApiUrl(scriptURL),
  adapters: {
    ...createPhoneAdapters(),
    paymentProvider: createPaymentProvider(TestPaymentSheet),
  },
});
