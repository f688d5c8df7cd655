import {
  dayButton,
  expectLive,
  expectOrder,
  pickDay,
  press,
} from './support/board.js';
import {expect, test} from './support/index.js';

for (const [timezoneId, now] of [
  ['America/Los_Angeles', '2026-03-10T02:00:00Z'],
  ['Pacific/Auckland', '2026-03-10T02:00:00Z'],
  ['Pacific/Auckland', '2026-03-10T22:00:00Z'],
]) {
  test(`in ${timezoneId} at ${now}, days are UTC days`, async ({
    demo,
    newDevice,
  }) => {
    await demo.product({name: 'Pinglet'});
    await demo.product({name: 'Firstlight', launchDay: '2020-01-01'});
    await demo.setClock(now);
    const {page, open} = await newDevice({timezoneId});

    await open();
    await expect(dayButton(page)).toContainText('Tue, Mar 10');
    await expectOrder(page, ['Pinglet']);

    await pickDay(page, {year: 2020, month: 'January', day: 1});
    await expect(dayButton(page)).toContainText('Jan 1, 2020');
    await expectOrder(page, ['Firstlight']);
  });
}

test('at midnight an open board stays, and offers the new day', async ({
  app,
  page,
  demo,
}) => {
  await demo.product({name: 'Pinglet'});
  await demo.product({name: 'Cronowl', launchDay: '2026-03-11'});
  await page.clock.install();
  await app.open();
  await expectLive(page);

  await demo.setClock('2026-03-11T00:00:30Z');
  await page.clock.fastForward('12:00:30');

  await expect(page.getByText('A new day has begun')).toBeVisible();
  await expectOrder(page, ['Pinglet']);
  await press(page, 'See today');
  await expectOrder(page, ['Cronowl']);
  await expectLive(page);
});
