import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setSuspended} from '../../../server/features/members/index.js';
import {describeCookies} from '../../../server/website/memberPages/cookies.js';
import {useSignInServer} from '../../support/signIn.js';
import {passProvider} from '../../support/signInSteps.js';
import {LAUNCH, problemAt, visitor, webMember} from '../../support/website.js';

const server = await useSignInServer();
const DELETION = {intent: 'deleteAccount', confirmation: 'DELETE'};

/** Starts a sign-in, and gives the address at which the provider ends it. */
const returnFrom = async (web, startPath, choice = {login_hint: 'ada'}) =>
  passProvider((await web.get(startPath)).location, choice);

test('each provider opens the same account as in the app, on the page that asked', async () => {
  for (const provider of ['apple', 'google', 'github', 'x']) {
    const {handle} = await server.signIn(provider, 'ada');
    const web = visitor(server.url);
    assert.equal(
      (await web.get('/account')).location,
      '/sign-in?next=/account',
    );
    const end = await web.get(
      await returnFrom(web, `/sign-in/${provider}?next=/account`),
    );
    assert.equal(end.location, '/account');
    assert.match(
      end.headers.getSetCookie().join('\n'),
      /^sunup_session=.*HttpOnly; SameSite=Lax/m,
    );
    assert.ok((await web.get('/account')).text.includes(`@${handle} `));
  }
});

test('a sign-in never ends on another site', async () => {
  const web = visitor(server.url);
  const end = await web.get(
    await returnFrom(web, '/sign-in/github?next=//elsewhere.example'),
  );
  assert.equal(end.location, '/launches');
});

test('only the browser that started a sign-in can finish it', async () => {
  const other = visitor(server.url);
  const page = await other.get(
    await returnFrom(visitor(server.url), '/sign-in/github'),
  );
  assert.match(page.text, /That sign-in has expired/);
  assert.equal((await other.get('/account')).status, 302);
});

test('a cancelled sign-in offers the providers again, with no error', async () => {
  const web = visitor(server.url);
  const page = await web.get(
    await returnFrom(web, '/sign-in/google?next=/submit', {cancel: 1}),
  );
  assert.match(page.html, /href="\/sign-in\/google\?next=\/submit"/);
  assert.doesNotMatch(page.html, /role="alert"/);
});

test('on HTTPS every cookie is secure and bound to the host', () => {
  for (const {name, options} of Object.values(
    describeCookies({PUBLIC_URL: 'https://sunup.example'}),
  )) {
    assert.ok(name.startsWith('__Host-') && options.secure);
  }
});

test("a form without its CSRF token, or with another member's, is refused", async () => {
  const [ada, teo] = [await webMember(server), await webMember(server)];
  await ada.web.get('/account');
  const teosPage = await teo.web.get('/account');
  const forms = [
    ['/account', DELETION],
    ['/submit', LAUNCH],
    ['/submit', {...LAUNCH, logo: new File([], '')}],
  ];
  for (const [path, fields] of forms) {
    for (const page of [
      await ada.web.post(path, fields),
      await ada.web.send(path, fields, teosPage),
    ]) {
      assert.equal(page.status, 403);
      assert.match(page.text, /That form has expired/);
    }
  }
  assert.deepEqual((await ada.get('/me/launches')).body.items, []);
});

test('signing out ends the session', async () => {
  const ada = await webMember(server);
  const form = await ada.web.get('/submit');
  await ada.web.send('/account', {intent: 'signOut'});
  assert.equal((await ada.get('/me')).status, 401);
  assert.equal((await ada.web.send('/submit', LAUNCH, form)).status, 401);
});

test('an account is deleted only after typing DELETE', async () => {
  const ada = await webMember(server);
  const refused = await ada.web.send('/account', {
    ...DELETION,
    confirmation: 'yes',
  });
  assert.match(problemAt(refused, 'confirmation'), /Type DELETE/);
  assert.equal((await ada.get('/me')).status, 200);

  const {location} = await ada.web.send('/account', DELETION);
  assert.match(
    (await ada.web.get(location)).text,
    /Your account has been deleted/,
  );
  assert.equal((await server.guest.get(`/users/${ada.id}`)).status, 404);
});

test("a suspended member can't submit, but can delete their account", async () => {
  const ada = await webMember(server);
  const form = await ada.web.get('/submit');
  await setSuspended(server.context, ada.id, true);
  assert.match(
    (await ada.web.send('/submit', LAUNCH, form)).text,
    /403.*suspended/,
  );
  assert.deepEqual((await ada.get('/me/launches')).body.items, []);
  assert.equal((await ada.web.send('/account', DELETION)).status, 303);
});
