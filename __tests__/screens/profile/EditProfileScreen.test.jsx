import {screen, userEvent} from '@testing-library/react-native';
import EditProfileScreen from '../../../src/screens/profile/EditProfileScreen';
import {
  buildErrorResponse,
  buildUser,
  fakeApi,
  getCurrentRoute,
  goOffline,
  pressButton,
  renderScreen,
} from '../../support';

const PHOTO_IDS = ['photo-1', 'photo-2', 'photo-3'];
const user = buildUser({
  photoIds: PHOTO_IDS,
  photoUrls: PHOTO_IDS.map(id => `https://api.wellmet.example/photos/${id}`),
});

function getSavedProfile() {
  return fakeApi.getRequests('PUT /me/profile')[0].body;
}

beforeEach(async () => {
  fakeApi.mockRoute('PUT /me/profile', user);
  await renderScreen(<EditProfileScreen />, {user});
});

test('closes after saving a change', async () => {
  await userEvent.paste(screen.getByLabelText('Home city'), 'York');

  await pressButton('Save changes');

  expect(await screen.findByText('Profile saved')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Home');
});

test.each([
  ['Make main photo', ['photo-2', 'photo-1', 'photo-3']],
  ['Move right', ['photo-1', 'photo-3', 'photo-2']],
  ['Remove photo', ['photo-1', 'photo-3']],
])('applies "%s" to the second photo', async (action, expectedPhotoIds) => {
  await pressButton('Edit photo 2');

  await pressButton(new RegExp(action));
  await pressButton('Save changes');

  expect(getSavedProfile().photoIds).toEqual(expectedPhotoIds);
});

test('counts an emoji as one character of the bio', async () => {
  const bio = '🎈'.repeat(300);
  await userEvent.paste(screen.getByLabelText('About you'), bio);

  await pressButton('Save changes');

  expect(getSavedProfile().bio).toBe(bio);
});

test('rejects a one-letter first name', async () => {
  await userEvent.paste(screen.getByLabelText('First name'), 'M ');

  expect(await screen.findByText(/Use 2 to 30 characters/)).toBeVisible();
});

test("shows the server's field error", async () => {
  fakeApi.mockRoute(
    'PUT /me/profile',
    buildErrorResponse(422, 'validation_failed', {
      fields: {birthDate: 'under_18'},
    }),
  );

  await pressButton('Save changes');

  expect(await screen.findByText('18+ only')).toBeVisible();
});

test('keeps a change that could not be saved offline', async () => {
  await userEvent.paste(screen.getByLabelText('Home city'), 'York');
  goOffline();

  await pressButton('Save changes');

  expect(screen.getAllByText("You're offline")[0]).toBeVisible();
  expect(screen.getByLabelText('Home city')).toHaveDisplayValue('York');
});

test('asks before leaving a changed form', async () => {
  await userEvent.paste(screen.getByLabelText('Home city'), 'York');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('ScreenUnderTest');
});

test('leaves a changed form after Discard', async () => {
  await userEvent.paste(screen.getByLabelText('Home city'), 'York');
  await pressButton('Back');

  await pressButton('Discard');

  expect(getCurrentRoute().name).toBe('Home');
});
