import {test as base, expect} from '@playwright/test';
import {startTestDemo} from '../../support/demo.js';
import {attachDevice} from './device.js';

export {expect};
export {expectAccessible} from './axe.js';

const leave = async device => {
  await device.page.unrouteAll({behavior: 'ignoreErrors'});
  expect.soft(device.problems()).toEqual([]);
};

export const test = base.extend({
  runningDemo: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads this pattern.
    async ({}, use) => use(await startTestDemo()),
    {scope: 'worker'},
  ],

  /** The demo server, emptied for this test. */
  demo: async ({runningDemo}, use) => {
    await runningDemo.reset();
    await use(runningDemo);
  },

  baseURL: ({demo}, use) => use(demo.url),

  /** The device that `page` belongs to. */
  app: [
    async ({page, demo}, use) => {
      const device = await attachDevice(page, demo);
      await use(device);
      await leave(device);
    },
    {auto: true},
  ],

  /** Opens another device, with storage of its own. */
  newDevice: async ({browser, demo}, use) => {
    const devices = [];
    await use(async options => {
      const context = await browser.newContext(options);
      const device = await attachDevice(await context.newPage(), demo);
      devices.push(device);
      return device;
    });
    for (const device of devices) {
      await leave(device);
      await device.page.context().close();
    }
  },
});
