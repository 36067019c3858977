import {
  createMatch,
  getComposer,
  getMessage,
  LONGEST_NAME,
  LONGEST_TITLE,
  openChat,
  sendMessage,
} from '../support/matching';
import {scene} from '../support/scenes';

const MESSAGES_ROUTE = 'GET /matches/:matchId/messages';

async function openSeededChat({app, server}, {daysLater = 0} = {}) {
  await server.loadSeed();
  await server.advanceClock({days: daysLater});
  await app.signIn('matched@wellmet.test');
  await openChat(app, 'Tom');
  await getMessage(app, 'Saturday at 11 it is').waitFor();
}

async function openEmptyChat({app, server}, options) {
  const {match, user} = await createMatch(server, options);
  await app.signIn(user.email);
  await app.openScreen('Chat', {matchId: match.id});
}

scene('conversation', async ({app, server, capture}) => {
  await openSeededChat({app, server});
  await capture(getComposer(app));
});

scene('empty', async ({app, page, server, capture}) => {
  await openEmptyChat({app, server});
  await capture(page.getByText('You picked each other'));
});

scene('offline with an unsent message', async ({app, server, capture}) => {
  await openSeededChat({app, server});
  await app.goOffline();
  await sendMessage(app, 'See you by the lake');
  await capture(app.getButton('Retry'));
});

scene('closed', async ({app, page, server, capture}) => {
  await openSeededChat({app, server}, {daysLater: 7});
  await capture(page.getByText('This chat has closed'));
});

scene('longest text', async ({app, page, server, capture}) => {
  const sentence = 'I have a lot to say about that last hill. ';
  await openEmptyChat(
    {app, server},
    {otherName: LONGEST_NAME, eventFields: {title: LONGEST_TITLE}},
  );
  await sendMessage(app, sentence.repeat(22).padEnd(1000, 'a'));
  await getComposer(app).fill(sentence.repeat(24));
  await capture(page.getByText('Too long to send'));
});

scene('options', async ({app, server, capture}) => {
  await openEmptyChat({app, server});
  await app.pressButton('Report or block');
  await capture(app.getButton('Block Tom'));
});

scene('first load', async ({app, server, capture}) => {
  await app.stallRequests(MESSAGES_ROUTE);
  await openEmptyChat({app, server});
  await capture(getComposer(app));
});

scene('failure', async ({app, server, capture}) => {
  await app.failRequests(MESSAGES_ROUTE);
  await openEmptyChat({app, server});
  await capture(app.getButton('Try again'));
});
