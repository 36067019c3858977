import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {AppText, Button} from '../../src/components';
import {useAddToCalendar} from '../../src/hooks/useAddToCalendar';
import {
  useNotificationPermission,
  useNotificationPermissionRequest,
} from '../../src/hooks/useNotificationPermission';
import {fakeApi, renderScreen} from '../support';
import {createFakeNotifier} from '../support/fakeNotifier';

function PermissionRequester({hasTicket}) {
  useNotificationPermissionRequest(hasTicket);
  return <AppText>{useNotificationPermission()}</AppText>;
}

function CalendarButton() {
  const {mutate} = useAddToCalendar();
  return <Button label="Add" onPress={() => mutate('booking-1')} />;
}

describe('the permission request', () => {
  test.each([
    {hasTicket: true, permission: 'undetermined', expectedCount: 1},
    {hasTicket: false, permission: 'undetermined', expectedCount: 0},
    {hasTicket: true, permission: 'denied', expectedCount: 0},
  ])(
    'is made $expectedCount times with hasTicket=$hasTicket and permission=$permission',
    async ({hasTicket, permission, expectedCount}) => {
      const notifier = createFakeNotifier({permission});
      await renderScreen(<PermissionRequester hasTicket={hasTicket} />, {
        adapters: {notifier},
      });
      await screen.findByText(permission);

      await act(() => jest.advanceTimersByTimeAsync(10_000));

      expect(notifier.requestPermission).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

test('Add to calendar opens the signed link of the booking', async () => {
  const url = 'https://api.wellmet.example/events/1/calendar.ics?signature=1';
  fakeApi.mockRoute('POST /bookings/booking-1/calendar-link', {url});
  await renderScreen(<CalendarButton />);

  await userEvent.press(screen.getByRole('button', {name: 'Add'}));

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(url));
});
