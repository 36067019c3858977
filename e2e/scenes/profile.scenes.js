import {fillProfileForm} from '../support/profileForm';
import {scene} from '../support/scenes';
import {choosePhoto, denyPermissions} from '../support/standIns';

async function openProfileSetup(app) {
  await app.page.goto('/');
  await app.signInWithCode('maya@example.com');
}

async function openEditProfile(app, profile) {
  const user = await app.server.callFactory('create_attendee', profile);
  await app.signIn(user.email);
  await app.openScreen('EditProfile');
}

scene('setup', async ({app, capture}) => {
  await openProfileSetup(app);
  await capture(app.getButton('Add photo'));
});

scene('setup under 18', async ({app, page, capture}) => {
  await openProfileSetup(app);
  await fillProfileForm(app, {
    birthDate: `${new Date().getFullYear() - 17}-03-04`,
  });
  await app.pressButton('Save and see events');
  await capture(page.getByText('18+ only'));
});

scene('setup photos denied', async ({app, page, capture}) => {
  await denyPermissions(page, ['photos']);
  await openProfileSetup(app);
  await app.pressButton('Add photo');
  await capture(app.getButton('Open Settings'));
});

scene('setup uploading', async ({app, page, capture}) => {
  await app.stallRequests('POST /photos');
  await openProfileSetup(app);
  await choosePhoto(page, app.getButton('Add photo'));
  await capture(page.getByLabel('Uploading photo'));
});

scene('setup offline', async ({app, page, capture}) => {
  await openProfileSetup(app);
  await app.getButton('Add photo').waitFor();
  await app.goOffline();
  await choosePhoto(page, app.getButton('Add photo'));
  await capture(app.getButton('Try that photo again'));
});

scene('edit', async ({app, capture}) => {
  await openEditProfile(app);
  await capture(app.getButton('Save changes'));
});

scene('edit longest text', async ({app, page, capture}) => {
  await openEditProfile(app, {
    firstName: 'Wilhelmina-Alexandrina Margery',
    city: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
    bio: 'Always up for a walk and a pie. '.repeat(10).slice(0, 300),
  });
  await capture(page.getByText('Other guests see this only'));
});

scene('edit photo', async ({app, page, capture}) => {
  await openEditProfile(app);
  await choosePhoto(page, app.getButton('Add photo'));
  await app.pressButton('Edit photo 2');
  await capture(app.getButton('Remove photo'));
});

scene('edit discard changes', async ({app, page, capture}) => {
  await openEditProfile(app);
  await page.getByLabel('Home city').fill('York');
  await app.pressButton('Back');
  await capture(page.getByRole('dialog'));
});

scene('edit failure', async ({app, page, capture}) => {
  await app.failRequests('PUT /me/profile');
  await openEditProfile(app);
  await app.pressButton('Save changes');
  await capture(page.getByRole('alert'));
});

scene('setup for staff', async ({app, page, server, capture}) => {
  const staff = await server.callFactory('create_staff');
  await page.goto('/');
  await app.signInWithCode(staff.email);
  await capture(app.getButton("Skip, I'm only hosting"));
});
