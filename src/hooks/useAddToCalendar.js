import {useMutation} from '@tanstack/react-query';
import {Linking} from 'react-native';
import {createCalendarLink} from '../services/notificationsApi';

/** The mutation takes a booking id, and hands its calendar file to the operating system. */
export function useAddToCalendar() {
  return useMutation({
    mutationFn: async bookingId => {
      const {url} = await createCalendarLink(bookingId);
      await Linking.openURL(url);
    },
  });
}
