import {addDiscussion} from '../../support/discussion.js';
import {expect, test} from '../support/index.js';
import {chooseForComment, submitReport} from '../support/safety.js';

test('Duplicate report', async ({app, page, demo}) => {
  const {path} = await addDiscussion(demo);
  await app.signIn('ada', {path});

  for (const message of ["Thanks, we'll review it.", 'Already reported.']) {
    await chooseForComment(page, 'teo', 'Report');
    await submitReport(page, 'Spam');
    await expect(page.getByRole('alert')).toHaveText(message);
  }
  expect(await demo.rows`select reason, reported_text from reports`).toEqual([
    {reason: 'spam', reportedText: 'Buy followers here'},
  ]);
});
