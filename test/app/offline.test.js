import {act, screen, waitFor} from '@testing-library/react-native';
import {shiftDay} from '../../domain/days.js';
import {demo, launchApp, phone, press, signIn} from './support';
import {expectOrder, findVotes, upvoteOf} from './support/board';

const stored = () => [...phone.storage].join();
const setOnline = isOnline => act(async () => phone.setOnline(isOnline));

test('a restart paints the last board before any request returns', async () => {
  await demo.product({name: 'Pinglet', votes: 2});
  await launchApp();
  await findVotes('Pinglet', 2);

  phone.intercept = () => new Promise(() => {});
  await launchApp();

  await findVotes('Pinglet', 2);
  expect(screen.getByText('Tue, Mar 10')).toBeOnTheScreen();
});

test('offline, what was seen stays readable and votes are refused', async () => {
  await demo.product({
    name: 'Pinglet',
    description: 'Calls you first.',
    votes: 2,
  });
  await launchApp();
  await press(/Bookkeeping/);
  await screen.findByText('Calls you first.');

  await setOnline(false);
  await launchApp();

  await screen.findByText('Offline');
  await press(upvoteOf('Pinglet'));
  await screen.findByText("You're offline.");
  await findVotes('Pinglet', 2);
  await press(/Bookkeeping/);
  expect(await screen.findByText('Calls you first.')).toBeOnTheScreen();
});

test('what was never seen loads by itself when the network returns', async () => {
  await demo.product({name: 'Pinglet'});
  phone.isOnline = false;
  await launchApp();
  await screen.findByText(/isn't saved on your device/);

  await setOnline(true);

  await expectOrder(['Pinglet']);
  expect(screen.queryByText('Offline')).toBeNull();
});

test('nothing of a member who signed out is left for the next one', async () => {
  const product = await demo.product({name: 'Pinglet', votes: 2});
  const ada = await demo.member('adalovelace');
  await launchApp();
  await signIn(ada.login);
  await press('Today', 'tab');
  await press(upvoteOf('Pinglet'));
  await waitFor(() =>
    expect(stored()).toContain(`"votedProductIds":["${product.id}"]`),
  );
  await press(/^Me\b/, 'tab');
  await press('Settings');
  await press('Sign out');
  await screen.findByRole('button', {name: 'Continue with Google'});
  expect(phone.keychain.size).toBe(0);

  await setOnline(false);
  await launchApp();
  await findVotes('Pinglet', 3);
  expect(stored()).not.toContain(ada.id);

  await setOnline(true);
  await signIn('grace');
  await press('Today', 'tab');
  await findVotes('Pinglet', 3);
  expect(stored()).not.toContain(ada.handle);
  expect(
    screen.queryByText(/adalovelace/, {includeHiddenElements: true}),
  ).toBeNull();
});

test('a product that is gone leaves the offline copy at its next fetch', async () => {
  const {id} = await demo.product({description: 'Calls you first.'});
  await launchApp(`app.sunup://products/${id}`);
  await screen.findByText('Calls you first.');
  await demo.rows`update products set hidden = true where id = ${id}`;
  await demo.setClock(`${demo.today}T12:05:00Z`);

  await launchApp(`app.sunup://products/${id}`);

  await screen.findByText('This product is no longer available.');
  await waitFor(() => expect(stored()).not.toContain('Ledgerleaf'));
});

test('memory and storage stay bounded through 200 days, and keep the latest', async () => {
  await demo.product({name: 'Pinglet'});
  await launchApp();
  await expectOrder(['Pinglet']);
  const {boardService} = require('../../app/src/services/boardService');
  const {publicKey, queryClient} = require('../../app/src/state/queryClient');
  const days = Array.from({length: 200}, (_, index) =>
    shiftDay(demo.today, -2 - index),
  );

  for (const day of days) {
    await queryClient.fetchQuery({
      queryKey: publicKey('day', day),
      queryFn: () => boardService.day(day),
    });
  }

  expect(queryClient.getQueriesData({queryKey: publicKey()})).toHaveLength(120);
  expect(
    [...phone.storage.keys()].filter(key => key.includes(':query:')),
  ).toHaveLength(120);
  expect(stored()).toContain(days.at(-1));
  expect(stored()).toContain('Pinglet');
});
