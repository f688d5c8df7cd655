import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {demo, launchApp, phone, press, signIn} from './support';

const findButton = name => screen.findByRole('button', {name});

const expectLaunches = names =>
  waitFor(() =>
    expect(
      screen.getAllByTestId('product-name').map(name => name.props.children),
    ).toEqual(names),
  );

test('a guest who taps Follow signs in, is following, and finds the launches in the feed and under the filter', async () => {
  const teo = await demo.member('teo');
  await demo.product({name: 'Ledgerleaf', votes: 2});
  await demo.product({name: 'Pinglet', makerIds: [teo.id], votes: 1});
  await demo.product({
    name: 'Cronowl',
    makerIds: [teo.id],
    launchDay: '2025-06-02',
  });
  phone.login = 'ada';
  await launchApp('app.sunup://makers/@teo');

  await press('Follow teo');
  await screen.findByText('Sign in to follow teo');
  await press('Continue with Google');
  await findButton('Following teo');
  await findButton('1 Follower');

  await press('Back');
  await expectLaunches(['Ledgerleaf', 'Pinglet']);
  await press('Following', 'tab');
  await expectLaunches(['Pinglet']);
  expect(screen.getByLabelText('Rank 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('By a maker you follow')).toBeOnTheScreen();

  await press(/^Me\b/, 'tab');
  await findButton('1 Following');
  await press(/^Following/, 'tab');
  await expectLaunches(['Pinglet', 'Cronowl']);
});

test("Share offers the profile's public address", async () => {
  const teo = await demo.member('teo');
  await launchApp(`app.sunup://makers/${teo.id}`);
  const share = jest
    .spyOn(require('react-native').Share, 'share')
    .mockResolvedValue({});

  await press('Share');
  expect(Object.values(share.mock.calls[0][0])).toContain(
    `${demo.url}/makers/teo`,
  );
});

test('a taken handle is named at its field, and a free one is saved', async () => {
  await demo.member('teo');
  await launchApp();
  await signIn('ada');
  await press('Edit profile');

  await fireEventAsync.changeText(
    await screen.findByLabelText('Handle'),
    'teo',
  );
  await press('Save');
  await screen.findByText('That handle is taken.');

  await fireEventAsync.changeText(screen.getByLabelText('Handle'), 'brandt');
  await press('Save');
  expect(await findButton(/@brandt/)).toBeOnTheScreen();
});
