import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {demo, launchApp, phone, press, signIn} from './support';
import {
  createGate,
  expectOrder,
  findLiveMark,
  findVotes,
  upvoteOf,
} from './support/board';

const openTodayAs = async login => {
  await launchApp();
  await signIn(login);
  await press('Today', 'tab');
  await findLiveMark();
};

const votesOf = handle =>
  demo.rows`select 1 from votes join members m on m.id = member_id where handle = ${handle}`;

const voteRequests = () =>
  phone.requests
    .filter(call => call.includes('/votes/'))
    .map(call => call.split(' ')[0]);

/** From now on, records each render of an upvote and of a row around one. */
const watchRenders = () => {
  const upvotes = jest.spyOn(require('../../app/src/hooks/useVote'), 'useVote');
  const rows = jest.spyOn(
    require('../../app/src/components/ProductRow/Facts'),
    'default',
  );
  return {
    counts: () => new Set(upvotes.mock.results.map(({value}) => value.count)),
    products: () =>
      new Set(upvotes.mock.calls.map(([product]) => product.name)),
    wholeRows: () => rows.mock.calls.map(([{product}]) => product.name),
  };
};

const waitUntilSaved = productId =>
  waitFor(() => {
    const [, relations] = [...phone.storage].find(([key]) =>
      key.includes('relations'),
    );
    expect(relations).toContain(productId);
  });

test('a live event that beats the reply never counts the vote twice', async () => {
  const product = await demo.product({name: 'Pinglet', votes: 28});
  await openTodayAs('ada');
  const reply = createGate();
  phone.intercept = async (call, send) => {
    const answer = await send();
    await (call.startsWith('PUT /votes') && reply.opened);
    return answer;
  };
  const onEvent = jest.fn();
  require('../../app/src/services/live').live.on('rank:update', onEvent);
  const renders = watchRenders();

  await press(upvoteOf('Pinglet'));
  await waitFor(() =>
    expect(onEvent).toHaveBeenCalledWith(
      expect.objectContaining({voteCount: 29}),
    ),
  );
  await findVotes('Pinglet', 29, {voted: true});
  await press('Trending', 'tab');
  await findVotes('Pinglet', 29, {voted: true});
  await press(/Bookkeeping/);
  await screen.findByText('Upvoted · 29');
  reply.open();
  await waitUntilSaved(product.id);

  expect(renders.counts()).toEqual(new Set([29]));
});

test('four fast taps end where they began, in two requests', async () => {
  await demo.product({name: 'Pinglet', votes: 10});
  await openTodayAs('ada');
  const first = createGate();
  const answered = [];
  phone.intercept = async (call, send) => {
    await (call.startsWith('PUT /votes') && first.opened);
    return send().finally(() => answered.push(call.split(' ')[0]));
  };
  const renders = watchRenders();

  for (const count of [11, 10, 11, 10]) {
    await press(upvoteOf('Pinglet'));
    expect(
      screen.getByRole('button', {name: upvoteOf('Pinglet')}),
    ).toHaveAccessibleName(`Upvote Pinglet, ${count} upvotes`);
  }
  first.open();
  await waitFor(() => expect(answered).toContain('DELETE'));

  await findVotes('Pinglet', 10);
  expect(voteRequests()).toEqual(['PUT', 'DELETE']);
  expect(await votesOf('ada')).toHaveLength(0);
  expect(renders.counts()).toEqual(new Set([10, 11]));
});

test("a guest's upvote completes after signing in", async () => {
  const product = await demo.product({name: 'Pinglet', votes: 3});
  await launchApp();

  await press(upvoteOf('Pinglet'));
  await screen.findByText('Sign in to upvote Pinglet');
  phone.login = 'ada';
  await press('Continue with Apple');

  await findVotes('Pinglet', 4, {voted: true});
  await waitUntilSaved(product.id);
  expect(
    await demo.rows`select provider from votes join identities using (member_id)`,
  ).toEqual([{provider: 'apple'}]);
});

test('a vote that already stands stays when a guest upvotes and signs in', async () => {
  const product = await demo.product({name: 'Pinglet', votes: 3});
  await (await demo.member('ada')).put(`/votes/${product.id}`);
  await launchApp();
  await press(upvoteOf('Pinglet'));
  const renders = watchRenders();

  phone.login = 'ada';
  await press('Continue with Google');

  await findVotes('Pinglet', 4, {voted: true});
  await waitFor(() => expect(voteRequests()).toEqual(['PUT']));
  expect(await votesOf('ada')).toHaveLength(1);
  expect(renders.counts()).toEqual(new Set([4]));
});

test("a refused vote is rolled back, with the server's message", async () => {
  const product = await demo.product({name: 'Pinglet', votes: 3});
  await openTodayAs('ada');
  await demo.rows`update products set hidden = true where id = ${product.id}`;

  await press(upvoteOf('Pinglet'));

  await screen.findByText('This product is no longer available.');
  await findVotes('Pinglet', 3);
});

test('a vote or live event that changes no order renders one row', async () => {
  const leader = await demo.product({name: 'Ledgerleaf', votes: 6});
  const voted = await demo.product({name: 'Pinglet', votes: 3});
  await demo.product({name: 'Quillbox'});
  await openTodayAs('ada');
  const renders = watchRenders();

  await press(upvoteOf('Pinglet'));
  await waitUntilSaved(voted.id);
  expect(renders.products()).toEqual(new Set(['Pinglet']));
  await demo.addVotes(leader.id, 1);
  await findVotes('Ledgerleaf', 7);

  expect(renders.products()).toEqual(new Set(['Pinglet', 'Ledgerleaf']));
  expect(renders.wholeRows()).toEqual(['Pinglet']);
});

test('a live board re-sorts, but not while a finger is down', async () => {
  await demo.product({name: 'Ledgerleaf', votes: 2});
  const climber = await demo.product({name: 'Pinglet', votes: 1});
  await launchApp();
  const mark = await findLiveMark();

  fireEvent(mark, 'touchStart');
  await demo.addVotes(climber.id, 2);
  await findVotes('Pinglet', 3);
  await expectOrder(['Ledgerleaf', 'Pinglet']);

  fireEvent(mark, 'touchEnd');
  await expectOrder(['Pinglet', 'Ledgerleaf']);
  expect(screen.getByLabelText('Up 1 place')).toBeOnTheScreen();
});
