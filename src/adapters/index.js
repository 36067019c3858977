import {backgroundFetch} from './backgroundFetch';
import {datePicker} from './datePicker';
import {notifier} from './notifier';
import {createPaymentProvider} from './payment/createPaymentProvider';
import HostedCheckoutSheet from './payment/HostedCheckoutSheet';
import {photoPicker} from './photoPicker';
import {qrScanner} from './qrScanner';
import {systemSettings} from './systemSettings';
import {tokenStore} from './tokenStore';

/** Creates the `adapters` prop of App from the phone's native libraries. */
export function createPhoneAdapters() {
  return {
    backgroundFetch,
    datePicker,
    notifier,
    paymentProvider: createPaymentProvider(HostedCheckoutSheet),
    photoPicker,
    qrScanner,
    systemSettings,
    tokenStore,
  };
}
