import {useEffect, useSyncExternalStore} from 'react';

import {createPaymentIntent} from '../../services/paymentsApi';

/**
 * Creates the PaymentProvider that Checkout uses.
 *
 * @param {Function} PaymentSheet A component that collects the payment, with
 *   the props {intent, isVisible, onFinish('submitted' | 'cancelled')}.
 */
export function createPaymentProvider(PaymentSheet) {
  const listeners = new Set();
  let state = {intent: null, resolveConfirmation: null};

  function updateState(changes) {
    state = {...state, ...changes};
    listeners.forEach(listener => listener());
  }

  function subscribeToState(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  async function createIntent(bookingId) {
    const intent = await createPaymentIntent(bookingId);
    updateState({intent});
    return {paymentRef: intent.paymentRef};
  }

  /**
   * Opens the sheet for the last intent. 'submitted' is not proof of payment:
   * only the server's booking status is.
   *
   * @returns {Promise<'submitted' | 'cancelled' | 'dismissed'>}
   */
  async function confirm() {
    if (state.intent === null) {
      throw new Error('confirm was called before createIntent');
    }
    return new Promise(resolve => updateState({resolveConfirmation: resolve}));
  }

  function closeSheet(result) {
    state.resolveConfirmation?.(result);
    updateState({resolveConfirmation: null});
  }

  function dismiss() {
    closeSheet('dismissed');
  }

  function discardIntent() {
    dismiss();
    updateState({intent: null});
  }

  function Sheet() {
    const {intent, resolveConfirmation} = useSyncExternalStore(
      subscribeToState,
      () => state,
    );
    // Otherwise the next Checkout screen would open with this intent's page.
    useEffect(() => discardIntent, []);

    if (intent === null) {
      return null;
    }
    return (
      <PaymentSheet
        key={intent.paymentRef}
        intent={intent}
        isVisible={resolveConfirmation !== null}
        onFinish={closeSheet}
      />
    );
  }

  return {createIntent, confirm, dismiss, Sheet};
}
