import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {useState} from 'react';
import {Button} from '../../../src/components';
import ReportSheet from '../../../src/screens/moderation/ReportSheet';
import {
  fakeApi,
  goOffline,
  PENDING_RESPONSE,
  pressButton,
  renderScreen,
} from '../../support';

function SheetOwner(sheetProps) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <>
      <Button label="Open" onPress={() => setIsVisible(true)} />
      <ReportSheet
        isVisible={isVisible}
        person={{id: 'user-2', firstName: 'Tom'}}
        onClose={() => setIsVisible(false)}
        {...sheetProps}
      />
    </>
  );
}

async function fillReport(note, source = {matchId: 'match-1'}) {
  const onReported = jest.fn();
  await renderScreen(<SheetOwner onReported={onReported} {...source} />);
  await userEvent.press(
    await screen.findByRole('radio', {name: 'Fake profile'}),
  );
  await userEvent.paste(screen.getByLabelText('What happened?'), note);
  return onReported;
}

test('asks for a reason instead of sending without one', async () => {
  await renderScreen(<SheetOwner matchId="match-1" />);

  await pressButton('Report and block');

  expect(await screen.findByText('Choose a reason')).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /reports')).toEqual([]);
});

test('says that staff will read a reported chat', async () => {
  await renderScreen(<SheetOwner matchId="match-1" />);

  expect(await screen.findByText(/able to read this chat/)).toBeOnTheScreen();
});

test.each([{matchId: 'match-1'}, {eventId: 'event-1'}])(
  'sends the reason and note with %j',
  async source => {
    fakeApi.mockRoute('POST /reports');
    const onReported = await fillReport('Not his photo', source);

    await pressButton('Report and block');

    await waitFor(() => expect(onReported).toHaveBeenCalled());
    expect(fakeApi.getRequests('POST /reports')[0].body).toEqual({
      reportedId: 'user-2',
      reason: 'fake',
      note: 'Not his photo',
      ...source,
    });
  },
);

test('sends one request for two presses', async () => {
  fakeApi.mockRoute('POST /reports', PENDING_RESPONSE);
  await fillReport('Not his photo');

  await pressButton('Report and block');
  await pressButton('Report and block');

  expect(fakeApi.getRequests('POST /reports')).toHaveLength(1);
});

test('rejects a note over 1000 characters without a request', async () => {
  await fillReport('a'.repeat(1001));

  await pressButton('Report and block');

  expect(
    await screen.findByText('Use up to 1000 characters'),
  ).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /reports')).toEqual([]);
});

test('keeps the note when it is sent offline', async () => {
  await fillReport('Not his photo');
  goOffline();

  await pressButton('Report and block');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue(
    'Not his photo',
  );
});

test('keeps the note when it is closed and opened again', async () => {
  await fillReport('Not his photo');
  await pressButton('Close');
  await waitFor(() =>
    expect(
      screen.queryByText('Report Tom', {includeHiddenElements: true}),
    ).not.toBeOnTheScreen(),
  );

  await pressButton('Open');

  expect(await screen.findByLabelText('What happened?')).toHaveDisplayValue(
    'Not his photo',
  );
});
