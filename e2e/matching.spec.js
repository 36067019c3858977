import {io} from 'socket.io-client';
import {
  createMatch,
  createRound,
  getComposer,
  getMatchRow,
  getMessage,
  openChat,
  sendMessage,
  togglePick,
} from './support/matching';
import {expect, test} from './support/test';

const NO_MATCHES_TEXT = 'Matches appear after your next event.';

async function submitPick(app, {event, user, pickedUser}) {
  await app.signIn(user.email);
  await app.openScreen('Picks', {eventId: event.id});
  await togglePick(app, pickedUser.firstName);
  await app.pressButton('Submit 1 pick');
  await app.pressButton('Done');
  await app.pressButton('Back');
  await app.signOut();
}

async function openBothChats({app, otherApp, server}) {
  const {user, otherUser} = await createMatch(server);
  await app.signIn(user.email);
  await openChat(app, 'Tom');
  await otherApp.signIn(otherUser.email);
  await openChat(otherApp, 'Maya');
}

/** Send a message as the app's socket would, and return the acknowledgement. */
async function emitMessageAs(server, email, payload) {
  const token = await server.createToken(email);
  const socket = io(server.apiUrl, {auth: {token}, transports: ['websocket']});
  try {
    return await socket.emitWithAck('message', payload);
  } finally {
    socket.close();
  }
}

test('acceptance check 9: closing the round matches only mutual picks', async ({
  app,
  page,
  server,
}) => {
  test.slow();
  const {event, users} = await createRound(server, ['Maya', 'Tom', 'Callum']);
  const [userA, userB, userC] = users;
  const staffUser = await server.callFactory('create_staff');
  await submitPick(app, {event, user: userA, pickedUser: userB});
  await submitPick(app, {event, user: userB, pickedUser: userA});
  await submitPick(app, {event, user: userC, pickedUser: userA});

  await app.signIn(staffUser.email);
  await app.openScreen('CloseRound', {eventId: event.id});
  await expect(page.getByText('3 of 3')).toBeVisible();
  await app.pressButton('Close round now');
  await app.pressButton('Close and match');
  await expect(page.getByLabel('Match: 1', {exact: true})).toBeVisible();

  await app.signIn(userA.email);
  await app.openTab('Matches');
  await expect(getMatchRow(app, 'Tom')).toBeVisible();
  await expect(getMatchRow(app, 'Callum')).toBeHidden();

  await app.signIn(userC.email);
  await app.openTab('Matches');
  await expect(page.getByText(NO_MATCHES_TEXT)).toBeVisible();
});

test('acceptance check 10: a 7-day-old chat is read-only and refuses a send', async ({
  app,
  page,
  server,
}) => {
  const {match, user} = await createMatch(server, {ageInDays: 7});
  await app.signIn(user.email);

  await openChat(app, 'Tom');
  const ack = await emitMessageAs(server, user.email, {
    matchId: match.id,
    text: 'Still there?',
  });

  await expect(page.getByText('This chat has closed')).toBeVisible();
  await expect(getComposer(app)).toBeHidden();
  expect(ack).toMatchObject({ok: false, code: 'chat_closed'});
});

test('acceptance check 11: a report blocks the match for both users', async ({
  app,
  otherApp,
  page,
  server,
}) => {
  await openBothChats({app, otherApp, server});

  await app.pressButton('Report or block');
  await app.pressButton('Report Tom');
  await page.getByRole('radio', {name: 'Harassment'}).click();
  await app.pressButton('Report and block');

  await expect(
    page.getByRole('heading', {name: NO_MATCHES_TEXT}),
  ).toBeVisible();
  await otherApp.pressButton('Back to Matches');
  await expect(otherApp.page.getByText(NO_MATCHES_TEXT)).toBeVisible();
});

test('two matched users chat live', async ({app, otherApp, server}) => {
  await openBothChats({app, otherApp, server});

  await sendMessage(app, 'Coffee on <b>Saturday</b>?');
  await expect(
    getMessage(otherApp, 'Coffee on <b>Saturday</b>?'),
  ).toBeVisible();
  await sendMessage(otherApp, 'Saturday at 11 it is');

  await expect(getMessage(app, 'Saturday at 11 it is')).toBeVisible();
});

test('a chat catches up in both directions after a lost connection', async ({
  app,
  otherApp,
  page,
  server,
}) => {
  await openBothChats({app, otherApp, server});
  await app.goOffline();
  await sendMessage(app, 'Written offline');
  await expect(page.getByText('Not sent')).toBeVisible();
  await sendMessage(otherApp, 'Sent meanwhile');

  await app.goOnline();

  await expect(getMessage(app, 'Sent meanwhile')).toBeVisible();
  await expect(getMessage(otherApp, 'Written offline')).toBeVisible();
});

test('scrolling up pages to the first message', async ({app, page, server}) => {
  const {match, user, otherUser} = await createMatch(server);
  for (let sequence = 1; sequence <= 60; sequence += 1) {
    await server.callFactory('create_message', {
      matchId: match.id,
      senderId: otherUser.id,
      text: `Text ${sequence}`,
    });
  }
  await app.signIn(user.email);
  await openChat(app, 'Tom');
  await getMessage(app, 'Text 60').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getMessage(app, 'Text 1')).toBeInViewport({timeout: 300});
  }).toPass();
});

test('a report from the grid removes that tile', async ({
  app,
  page,
  server,
}) => {
  const {event, users} = await createRound(server, ['Maya', 'Tom', 'Leo']);
  await app.signIn(users[0].email);
  await app.openScreen('Picks', {eventId: event.id});

  await app.pressButton('Report Tom');
  await page.getByRole('radio', {name: 'Harassment'}).click();
  await app.pressButton('Report and block');

  await expect(page.getByRole('checkbox')).toHaveText([/Leo/]);
});
