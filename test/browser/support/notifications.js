import {expect} from '@playwright/test';

/** The text of each notification that the browser is showing for the app. */
export const shownNotifications = page =>
  page.evaluate(async () => {
    const worker = await navigator.serviceWorker.ready;
    return (await worker.getNotifications()).map(({body}) => body);
  });

/** Waits until the server queues pushes for `member`. */
export const expectDevice = (demo, member) =>
  expect
    .poll(
      () =>
        demo.rows`select platform from devices where member_id = ${member.id}`,
    )
    .toEqual([{platform: 'web'}]);
