import {scene} from '../support/scenes';

async function requestCode(app, email = 'maya@example.com') {
  await app.page.goto('/');
  await app.page.getByLabel('Your e-mail').fill(email);
  await app.pressButton('Send me a code');
}

scene('welcome', async ({app, page, capture}) => {
  await page.goto('/');
  await capture(app.getButton('Send me a code'));
});

scene('welcome invalid address', async ({app, page, capture}) => {
  await requestCode(app, 'maya@example');
  await capture(page.getByRole('alert'));
});

scene('welcome offline', async ({app, page, capture}) => {
  await app.blockServer();
  await requestCode(app);
  await capture(page.getByText("You're offline"));
});

scene('code', async ({app, page, capture}) => {
  await requestCode(app);
  await page.getByLabel('Six-digit code').fill('482');
  await capture(app.getButton('Sign in'));
});

scene('code wrong, longest text', async ({app, page, capture}) => {
  await app.failRequests('POST /auth/verify', {
    status: 400,
    code: 'invalid_code',
  });
  await requestCode(app, `${'maya.featherstonehaugh'.repeat(2)}@example.com`);
  await page.getByLabel('Six-digit code').fill('482913');
  await capture(page.getByRole('alert'));
});

scene('launch offline with nothing saved', async ({app, server, capture}) => {
  const user = await server.callFactory('create_attendee');
  await app.blockServer();
  await app.signIn(user.email);
  await capture(app.getButton('Try again'));
});
