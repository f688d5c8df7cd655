import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {demo, launchApp, press} from './support';
import {expectOrder, findVotes, upvoteOf} from './support/board';

// Each run of the app has a React Native of its own.
const native = () => require('react-native');
const emit = (...event) =>
  act(async () => native().DeviceEventEmitter.emit(...event));

test('pulling the list down fetches it again', async () => {
  const {id} = await demo.product({name: 'Cronowl', launchDay: '2026-03-09'});
  await launchApp('app.sunup://days/2026-03-09');
  await findVotes('Cronowl', 0);
  await demo.addVotes(id, 2);

  await fireEventAsync(
    screen.UNSAFE_getByType(native().RefreshControl),
    'refresh',
  );

  expect(await findVotes('Cronowl', 2)).toBeOnTheScreen();
});

test('the composer rises by the height of the keyboard', async () => {
  const {id} = await demo.product();
  await launchApp(`app.sunup://products/${id}`);
  await screen.findByLabelText('Add a comment');
  const ground = screen
    .UNSAFE_getByType(native().KeyboardAvoidingView)
    .find(node => node.type === 'View');
  await fireEventAsync(ground, 'layout', {
    persist: () => {},
    nativeEvent: {layout: {y: 0, height: 844}},
  });

  await emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
    endCoordinates: {screenY: 544, height: 300},
  });

  await waitFor(() => expect(ground).toHaveStyle({paddingBottom: 300}));
});

if (Platform.OS === 'android') {
  test('the back button closes a sheet, leaves a screen, and returns to the tab before', async () => {
    await demo.product({name: 'Pinglet'});
    await launchApp();
    await press('Trending', 'tab');
    await screen.findByRole('heading', {name: 'Trending'});

    await press(upvoteOf('Pinglet'));
    const title = await screen.findByText('Sign in to upvote Pinglet');
    await act(async () =>
      screen.UNSAFE_getByType(native().Modal).props.onRequestClose(),
    );
    await waitFor(() => expect(title).not.toBeOnTheScreen());

    await press(/Bookkeeping/);
    await screen.findByLabelText('Add a comment');
    await emit('hardwareBackPress');
    await screen.findByRole('heading', {name: 'Trending'});
    await emit('hardwareBackPress');
    await screen.findByRole('tab', {name: 'Today', selected: true});
    await expectOrder(['Pinglet']);
  });
}
