import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {demo, launchApp, phone, press, quitApp, signIn} from './support';
import {runBackgroundFetch, tapNotification} from './support/systemEvents';

const {OS} = Platform;
const PUSH_SERVICE = '../../app/src/services/pushService';
const DENIED = 'Enable notifications in system settings.';

let maker;
let teo;
let product;

const shownBodies = () => phone.notifications.map(({body}) => body);
const expectShown = bodies =>
  waitFor(() => expect(shownBodies()).toEqual(bodies));

const signInAsMaker = async () => {
  await launchApp();
  await signIn('ada');
  await waitFor(async () =>
    expect(await demo.rows`select platform from devices`).toEqual([
      {platform: OS},
    ]),
  );
};

beforeEach(async () => {
  maker = await demo.member('ada');
  teo = await demo.member('teo');
  product = await demo.product({
    description: 'Connect a bank.',
    makerIds: [maker.id],
  });
});

afterEach(() => jest.dontMock(PUSH_SERVICE));

test('a push to an open app shows as typed, moves the badge and opens its product', async () => {
  await signInAsMaker();
  await teo.post(`/products/${product.id}/comments`, {body: '<b>Nice'});

  await expectShown([OS === 'android' ? '&lt;b&gt;Nice' : '<b>Nice']);
  expect(phone.channels.map(({name}) => name)).toEqual(
    OS === 'android' ? ['Upvotes', 'Comments', 'Follows'] : [],
  );
  await screen.findByRole('tab', {name: 'Me, 1 unread'});

  tapNotification(phone.notifications[0]);
  await screen.findByText('<b>Nice');
});

test('a closed app shows each push once, and a tap starts it on the right screen', async () => {
  await signInAsMaker();
  await quitApp();
  expect(phone.backgroundFetch).toMatchObject({
    enableHeadless: true,
    stopOnTerminate: false,
  });

  await teo.put(`/votes/${product.id}`);
  phone.intercept = (call, send) =>
    call === 'POST /pushes/ack'
      ? Promise.reject(new TypeError('Failed to fetch'))
      : send();
  await runBackgroundFetch();
  expect(shownBodies()).toEqual(['1 new upvote on Ledgerleaf']);

  await teo.put(`/follows/${maker.id}`);
  phone.intercept = (call, send) => send();
  await runBackgroundFetch();
  expect(shownBodies()).toEqual([
    '1 new upvote on Ledgerleaf',
    'teo followed you',
  ]);
  expect(await demo.rows`select from pushes where not settled`).toEqual([]);

  phone.initialNotification = {notification: phone.notifications[0]};
  await launchApp();
  await screen.findByText('Connect a bank.');
});

test('a push sent while the phone was offline shows when it reconnects', async () => {
  await signInAsMaker();
  phone.setOnline(false);
  await teo.put(`/follows/${maker.id}`);
  phone.setOnline(true);
  await expectShown(['teo followed you']);
});

test("a guest's background turn ends with no request", async () => {
  await runBackgroundFetch();
  expect(phone.requests).toEqual([]);
});

test('with permission denied Activity still fills, and Settings leads to the system', async () => {
  phone.allowsNotifications = false;
  await signInAsMaker();
  await press(/^Activity/, 'tab');
  await screen.findByText('No activity yet');
  await teo.put(`/follows/${maker.id}`);
  expect(await screen.findByTestId('activity-row')).toHaveTextContent(
    /teo followed you New/,
  );

  await press('Settings');
  await screen.findByText(DENIED);
  await press('Open settings');
  expect(phone.opened).toEqual(['settings:']);

  phone.setAppState('background');
  phone.allowsNotifications = true;
  phone.setAppState('active');
  await waitFor(() => expect(screen.queryByText(DENIED)).not.toBeOnTheScreen());

  await fireEventAsync(
    await screen.findByLabelText('Follows'),
    'valueChange',
    false,
  );
  await waitFor(async () =>
    expect((await maker.get('/me')).body.prefs.follows).toBe(false),
  );
});

test('permission is asked at the first sign-in only, and each session gets its own pushes', async () => {
  await launchApp();
  await screen.findByText('Ledgerleaf');
  expect(phone.permissionPrompts).toBe(0);
  await signInAsMaker();
  await teo.put(`/follows/${maker.id}`);
  await expectShown(['teo followed you']);

  await press('Settings');
  await press(/Sign out/);
  await expectShown([]);
  await signIn('teo');
  await waitFor(async () =>
    expect(await demo.rows`select member_id from devices`).toEqual([
      {memberId: teo.id},
    ]),
  );
  await maker.put(`/follows/${teo.id}`);
  await expectShown(['ada followed you']);
  expect(phone.permissionPrompts).toBe(1);
});

test('the local PushService shows what is fired, and never asks the server', async () => {
  jest.doMock(PUSH_SERVICE, () => require('../../dev/app/localPushService'));
  await launchApp();
  await signIn('ada');
  await waitFor(() => expect(phone.permissionPrompts).toBe(1));

  global.firePush({body: 'Hello'});
  await expectShown(['Hello']);
  expect(phone.requests.join()).not.toMatch(/devices|pushes/);
});
