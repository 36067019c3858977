import AsyncStorage from '@react-native-async-storage/async-storage';
import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {openRoute} from '../navigation/navigationRef';
import {fetchBooking} from '../services/bookingsApi';
import {getServerTime} from '../services/serverClock';
import {USER_KEY_PREFIX} from '../services/userStorage';
import {getBookingRouteName, isUpcomingBooking} from '../utils/bookingState';

const OPEN_CHECKOUT_KEY = `${USER_KEY_PREFIX}openCheckoutBookingId`;

/**
 * Stores `bookingId` until the user navigates away. An unmount does not count: Android also
 * unmounts the app when it destroys the activity, as it may while a bank's app is in front.
 */
export function useOpenCheckoutRecord(bookingId) {
  const navigation = useNavigation();
  useEffect(() => {
    AsyncStorage.setItem(OPEN_CHECKOUT_KEY, bookingId);
    return navigation.addListener('beforeRemove', () =>
      AsyncStorage.removeItem(OPEN_CHECKOUT_KEY),
    );
  }, [bookingId, navigation]);
}

async function resumeCheckout() {
  const bookingId = await AsyncStorage.getItem(OPEN_CHECKOUT_KEY);
  if (!bookingId) {
    return;
  }
  await AsyncStorage.removeItem(OPEN_CHECKOUT_KEY);
  // If this request fails, My tickets still lists the hold or the ticket.
  const booking = await fetchBooking(bookingId).catch(() => null);
  if (booking && isUpcomingBooking(booking, getServerTime())) {
    openRoute({name: getBookingRouteName(booking), params: {bookingId}});
  }
}

/** At launch, reopens an interrupted checkout, or its ticket if the payment has succeeded. */
export function useCheckoutResume() {
  useEffect(() => {
    resumeCheckout();
  }, []);
}
