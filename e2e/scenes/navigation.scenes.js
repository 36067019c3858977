import {scene} from '../support/scenes';

scene('five tabs, longest label selected', async ({app, server, capture}) => {
  const staff = await server.callFactory('create_staff');
  await app.signIn(staff.email);
  await app.openTab('My tickets');
  await capture(app.getTab('Host'));
});
