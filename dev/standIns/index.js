import {createPaymentProvider} from '../../src/adapters/payment/createPaymentProvider';
import {datePicker} from './datePicker';
import {notifier} from './notifier';
import {photoPicker} from './photoPicker';
import {qrScanner} from './qrScanner';
import {systemSettings} from './systemSettings';
import TestPaymentSheet from './TestPaymentSheet';
import {tokenStore} from './tokenStore';

/** Creates the `adapters` prop of App for the browser preview. */
export function createStandIns() {
  return {
    datePicker,
    notifier,
    paymentProvider: createPaymentProvider(TestPaymentSheet),
    photoPicker,
    qrScanner,
    systemSettings,
    tokenStore,
  };
}
