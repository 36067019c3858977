import {httpClient} from './httpClient';

/**
 * @param {string} bookingId
 * @returns {Promise<{paymentRef: string, checkoutUrl: string}>}
 */
export async function createPaymentIntent(bookingId) {
  const response = await httpClient.post('/payments/intents', {bookingId});
  return response.data;
}
