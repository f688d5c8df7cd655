import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {addDiscussion} from '../support/discussion.js';
import {demo, launchApp, phone, press, signIn} from './support';

const SPAM = 'Buy followers here';
const MENU = "Options for teo's comment";

const stored = () => JSON.stringify([...phone.storage, ...phone.keychain]);

const openDiscussionAs = async login => {
  const discussion = await addDiscussion(demo);
  const link = `app.sunup://${discussion.path}`;
  await launchApp();
  await signIn(login);
  await launchApp(link);
  await screen.findByText(SPAM);
  return {...discussion, link};
};

test("a block hides the member's comments, from the offline copy too, and their follow fails", async () => {
  const {teo, link} = await openDiscussionAs('ada');
  await waitFor(() => expect(stored()).toContain(SPAM));
  // No refetch comes back, so only the app itself can hide the comment.
  phone.intercept = (call, send) =>
    call.startsWith('GET') ? new Promise(() => {}) : send();

  await press(MENU);
  await press('Block');
  await press('Block member');
  await waitFor(() => expect(screen.queryByText(SPAM)).not.toBeOnTheScreen());

  phone.isOnline = false;
  await launchApp(link);
  await screen.findByText('Lovely work');
  expect(stored()).not.toContain(SPAM);
  const ada = await demo.member('ada');
  expect((await teo.put(`/follows/${ada.id}`)).status).toBe(403);
});

test('a second report of a comment says "Already reported."', async () => {
  await openDiscussionAs('ada');
  for (const message of ["Thanks, we'll review it.", 'Already reported.']) {
    await press(MENU);
    await press('Report');
    await press(/^Spam/, 'radio');
    await press('Submit report');
    await screen.findByText(message);
  }
  expect(await demo.rows`select id from reports`).toHaveLength(1);
});

test.each(['Report', 'Block'])('%s is refused offline', async item => {
  const {path} = await addDiscussion(demo);
  await launchApp(`app.sunup://${path}`);
  await screen.findByText(SPAM);
  phone.isOnline = false;
  await launchApp(`app.sunup://${path}`);

  await press(MENU);
  await press(item);
  expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
  expect(
    screen.queryByText(/^Sign in to (report|block)/),
  ).not.toBeOnTheScreen();
});

test('the delete dialog opens and closes, and DELETE erases the account', async () => {
  const {teo, product, link} = await openDiscussionAs('teo');
  await teo.put(`/votes/${product.id}`);
  await launchApp('app.sunup://settings');
  await press('Delete account');
  await press('Cancel');
  expect(screen.queryByText('Delete your account?')).not.toBeOnTheScreen();

  await press('Delete account');
  expect(
    screen.getByRole('button', {name: 'Delete my account'}),
  ).toBeDisabled();
  await fireEventAsync.changeText(
    screen.getByLabelText('Type DELETE to confirm'),
    'DELETE ',
  );
  await press('Delete my account');

  await screen.findByText('Your account has been deleted.');
  await screen.findByRole('button', {name: 'Continue with Google'});
  expect(screen.queryByText('Delete your account?')).not.toBeOnTheScreen();
  await waitFor(() => expect(stored()).not.toContain(teo.id));
  await launchApp(link);
  await screen.findByText('[deleted member]');
  await screen.findByRole('button', {name: 'Upvote · 10'});
});

test('a provider is linked from Settings, and signing out closes the session', async () => {
  await launchApp();
  await signIn('ada');
  await press('Settings');
  await press('Link X');
  await screen.findByText('Linked as @ada');

  await press('Sign out');
  await screen.findByRole('button', {name: 'Continue with Google'});
  await waitFor(async () =>
    expect(await demo.rows`select id from sessions`).toEqual([]),
  );
});
