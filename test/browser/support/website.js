/** Opens a member's page of the website, signing in as `login` on the way. */
export const openSignedIn = async (page, path, login) => {
  await page.goto(path);
  await page.getByRole('link', {name: 'Continue with Google'}).click();
  await page.getByLabel('Name').fill(login);
  await page.getByRole('button', {name: 'Continue'}).click();
  await page.waitForURL(path);
};

export const addModerator = async (demo, login) => {
  const {id} = await demo.member(login);
  await demo.rows`update members set moderator = true where id = ${id}`;
};

export const fillLaunch = async (page, fields) => {
  for (const [label, text] of Object.entries({
    Name: 'Pinglet',
    Tagline: 'Uptime checks that call you',
    Website: 'pinglet.example',
    ...fields,
  })) {
    await page.getByLabel(label, {exact: true}).fill(text);
  }
};
