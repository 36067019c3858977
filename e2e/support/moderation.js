import {getInstantInHours} from './booking';

const REPORTED_THREAD = [
  'Great to meet you. Drink tomorrow?',
  "Thanks, you too! I'm busy this week though",
  'Come on. Where do you work? I could wait outside',
];

export const LONGEST_PROFILE = {
  firstName: 'Wilhelmina-Alexandrina Margery',
  email: 'wilhelmina.alexandrina.margery.featherstonehaugh@mail.example.com',
  city: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
  bio: 'Always up for a walk and a pie.'.repeat(10).slice(0, 300),
};

/** Create Maya's match with Tom, and their chat. */
export async function createChat(server, otherProfile) {
  const user = await server.callFactory('create_attendee', {
    email: 'maya@example.com',
  });
  const otherUser = await server.callFactory('create_attendee', {
    firstName: 'Tom',
    gender: 'man',
    email: 'tom@example.com',
    ...otherProfile,
  });
  const match = await server.callFactory('create_match', {
    userId: user.id,
    otherUserId: otherUser.id,
  });
  for (const [index, text] of REPORTED_THREAD.entries()) {
    const senderId = index % 2 === 0 ? otherUser.id : user.id;
    await server.callFactory('create_message', {
      matchId: match.id,
      senderId,
      text,
    });
  }
  return {user, otherUser, match};
}

/** Create Maya's report on her chat with Tom. */
export async function createChatReport(server, {profile, note} = {}) {
  const {user, otherUser, match} = await createChat(server, profile);
  const report = await server.sendRequestAs(user.email, 'POST /reports', {
    reportedId: otherUser.id,
    matchId: match.id,
    reason: 'harassment',
    note: note ?? "He won't take no for an answer.",
  });
  return {report, reported: otherUser};
}

/** Give `user` one ticket that a deletion refunds and one that it forfeits. */
export async function createFutureTickets(server, user) {
  const events = [
    await server.callFactory('create_event'),
    await server.callFactory('create_event', {
      title: 'Canal Loop 5k',
      type: 'run_club',
      pricePence: 500,
      startsAt: getInstantInHours(30),
    }),
  ];
  for (const event of events) {
    await server.callFactory('create_paid_booking', {
      eventId: event.id,
      userId: user.id,
    });
  }
}

/** `name` is 'Reports' or 'Members'. */
export async function openHostSection(app, name) {
  await app.openTab('Host');
  await app.page.getByRole('tab', {name}).click();
}

export async function chooseResolution(app, name) {
  await app.pressButton('Resolve report');
  await app.page.getByRole('button', {name}).click();
}
