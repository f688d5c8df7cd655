import {dayButton, expectOrder, pickDay} from '../support/board.js';
import {expect, test} from '../support/index.js';

test('Archive limits', async ({app, page, demo}) => {
  await demo.product({name: 'Pinglet'});
  await demo.product({name: 'Firstlight', launchDay: '2020-01-01'});
  const previous = page.getByRole('button', {name: 'Previous day'});
  const next = page.getByRole('button', {name: 'Next day'});

  await app.open();
  await expect(previous).toBeEnabled();
  await expect(next).toBeDisabled();

  await pickDay(page, {year: 2020, month: 'January', day: 3});
  await previous.click();
  await previous.click();

  await expect(dayButton(page)).toContainText('Jan 1, 2020');
  await expectOrder(page, ['Firstlight']);
  await expect(previous).toBeDisabled();
  await expect(next).toBeEnabled();
});
