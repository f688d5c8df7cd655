import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {passProvider} from '../support/signInSteps';
import {demo, launchApp, phone, press, signIn} from './support';
import {findVotes, upvoteOf} from './support/board';

/** Leaves the provider's page open, and gives the link that it would return by. */
const leaveForProvider = async () => {
  const {InAppBrowser} = require('react-native-inappbrowser-reborn');
  const openAuth = jest
    .spyOn(InAppBrowser, 'openAuth')
    .mockReturnValue(new Promise(() => {}));
  // `press` would wait for the visit to end.
  fireEvent.press(
    await screen.findByRole('button', {name: 'Continue with GitHub'}),
  );
  await waitFor(() => expect(openAuth).toHaveBeenCalled());
  return String(
    await passProvider(openAuth.mock.calls[0][0], {login_hint: 'ada'}),
  );
};

beforeEach(() => demo.product({name: 'Pinglet', votes: 3}));

test('the token is kept in the keychain alone, and survives a restart', async () => {
  await launchApp();
  await signIn('ada');
  const [{password: token}] = phone.keychain.values();

  await launchApp('app.sunup://me');

  await screen.findByRole('button', {name: 'Settings'});
  expect([...phone.storage].join()).not.toContain(token);
});

test('a token left by an earlier installation is thrown away', async () => {
  await launchApp();
  await signIn('ada');
  phone.storage.clear();

  await launchApp('app.sunup://me');

  await screen.findByRole('button', {name: 'Continue with Google'});
  expect(phone.keychain.size).toBe(0);
});

test("the upvote completes even if the process ends on the provider's page", async () => {
  await launchApp();
  await press(upvoteOf('Pinglet'));
  const returnLink = await leaveForProvider();

  await launchApp(returnLink);

  expect(await findVotes('Pinglet', 4, {voted: true})).toBeOnTheScreen();
});

test('a return link that this app never asked for is ignored', async () => {
  await launchApp();
  await press(upvoteOf('Pinglet'));
  const returnLink = await leaveForProvider();

  phone.openLink('app.sunup://auth?code=other&state=other');
  phone.openLink('app.sunup://auth?code=%E0%A4%A');
  phone.openLink(returnLink);
  phone.openLink(returnLink);

  await findVotes('Pinglet', 4, {voted: true});
  expect(
    phone.requests.filter(call => call === 'POST /auth/github'),
  ).toHaveLength(1);
});

test('after cancelling, another provider can be tried for the same action', async () => {
  await launchApp();
  await press(upvoteOf('Pinglet'));

  phone.login = null;
  await press('Continue with Google');
  await screen.findByRole('button', {name: 'Continue with X', disabled: false});
  phone.login = 'ada';
  await press('Continue with X');

  expect(await findVotes('Pinglet', 4, {voted: true})).toBeOnTheScreen();
});

test('a 401 signs out and opens the sheet, and the vote follows the next sign-in', async () => {
  await launchApp();
  await signIn('ada');
  await press('Today', 'tab');
  await demo.rows`delete from sessions`;
  // Setting the clock drops the server's cache of sessions.
  await demo.setClock(`${demo.today}T12:05:00Z`);

  await press(upvoteOf('Pinglet'));

  await screen.findByText('You were signed out on this device.');
  expect(phone.keychain.size).toBe(0);
  await press('Continue with Google');
  await findVotes('Pinglet', 4, {voted: true});
});
