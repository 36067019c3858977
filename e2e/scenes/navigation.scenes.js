import {scene} from '../support/scenes';

scene('five tabs, longest label selected', async ({app, server, capture}) => {
  const staff = await server.callFactory('create_staff');
  await app.signIn(staff.email);
  await app.openTab('My tickets');
  await capture(app.getTab('Host'));
});

scene('render error', async ({app, server, capture}) => {
  const user = await server.callFactory('create_attendee');
  await app.interceptRequests('GET /events', interception =>
    interception.fulfill({
      json: {items: [{id: 'malformed'}], nextCursor: null},
    }),
  );
  await app.signIn(user.email);
  await capture(app.getButton('Start again'));
});
