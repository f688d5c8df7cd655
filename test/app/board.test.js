import {act, screen} from '@testing-library/react-native';
import {demo, launchApp, phone, press, signIn} from './support';
import {expectOrder, findLiveMark, findVotes} from './support/board';

const YESTERDAY = '2026-03-09';

test('a guest opens Today in one request, and yesterday is there at once', async () => {
  await demo.product({name: 'Pinglet', votes: 1});
  await demo.product({name: 'Ledgerleaf', votes: 2});
  await demo.product({name: 'Cronowl', launchDay: YESTERDAY});

  await launchApp();
  await expectOrder(['Ledgerleaf', 'Pinglet']);
  await findLiveMark();
  expect(phone.requests).toHaveLength(1);

  phone.intercept = () => new Promise(() => {});
  await press('Previous day');
  expect(screen.queryByRole('progressbar')).toBeNull();
  await expectOrder(['Cronowl']);
});

test('a member opens Today in at most four requests', async () => {
  await demo.product({name: 'Pinglet'});
  await launchApp();
  await signIn('ada');
  await launchApp();
  await findLiveMark();

  phone.requests = [];
  await launchApp();
  await findLiveMark();

  expect(phone.requests).toContain('GET /me/relations');
  expect(phone.requests.slice(4)).toEqual([]);
});

test('an empty day offers the nearest day with launches', async () => {
  await demo.product({name: 'Cronowl', launchDay: '2026-02-20'});
  await launchApp();

  expect(await screen.findByText('No launches on this day.')).toBeOnTheScreen();
  await press('Go to Feb 20, 2026');

  await expectOrder(['Cronowl']);
});

test('the arrows stop at the first day and at today', async () => {
  await launchApp('app.sunup://days/2020-01-02');
  await press('Previous day');
  await screen.findByText('Jan 1, 2020');
  expect(screen.getByRole('button', {name: 'Previous day'})).toBeDisabled();

  await press('Go to today');
  await screen.findByText('Tue, Mar 10');
  expect(screen.getByRole('button', {name: 'Next day'})).toBeDisabled();
});

test('the date picker opens the day that is picked', async () => {
  await demo.product({name: 'Cronowl', launchDay: '2026-03-02'});
  await launchApp();
  await findLiveMark();

  await press(/Pick a day/);
  expect(await screen.findByRole('button', {name: '11'})).toBeDisabled();
  await press('2');

  await expectOrder(['Cronowl']);
});

test('Trending ranks by votes, and a row leads to the product and its website', async () => {
  await demo.product({name: 'Five', votes: 5});
  const {id} = await demo.product({
    name: 'Nine',
    tagline: 'The favourite',
    votes: 9,
    launchDay: YESTERDAY,
  });
  await demo.product({name: 'Two', votes: 2});
  await launchApp();

  await press('Trending', 'tab');
  await expectOrder(['Nine', 'Five', 'Two']);
  await press('The favourite');
  await screen.findByText('#1 on Mar 9, 2026');
  await screen.findByRole('button', {name: 'Website', disabled: false});
  await press('Website');

  const {body} = await demo.guest.get(`/products/${id}`);
  expect(phone.opened).toEqual([body.websiteUrl]);
});

test('a link opens its screen, from a cold start or a running app, with a way back', async () => {
  const {id} = await demo.product({name: 'Pinglet'});
  await demo.product({name: 'Cronowl', launchDay: '2024-02-29'});

  await launchApp(`app.sunup://products/${id}`);
  await screen.findByText('#1 on Mar 10, 2026');
  await press('Back');
  await expectOrder(['Pinglet']);

  await act(async () => phone.openLink('app.sunup://days/2024-02-29'));
  await expectOrder(['Cronowl']);
  await act(async () => phone.openLink('app.sunup://products/missing'));
  expect(
    await screen.findByText('This product is no longer available.'),
  ).toBeOnTheScreen();
});

test('coming back from the background fetches the board again', async () => {
  const {id} = await demo.product({name: 'Cronowl', launchDay: YESTERDAY});
  await launchApp(`app.sunup://days/${YESTERDAY}`);
  await findVotes('Cronowl', 0);

  await act(async () => phone.setAppState('background'));
  await demo.addVotes(id, 2);
  await act(async () => phone.setAppState('active'));

  expect(await findVotes('Cronowl', 2)).toBeOnTheScreen();
});
