import {expect} from '@playwright/test';
import axe from 'axe-core';

/** Fails if axe finds anything wrong with what the page shows. */
export const expectAccessible = async page => {
  await page.evaluate(axe.source);
  const findViolations = async () => {
    const {violations} = await page.evaluate(() =>
      window.axe.run({resultTypes: ['violations'], preload: false}),
    );
    return violations.flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
  };
  // Text that is still fading in has too little contrast for a moment.
  await expect.poll(findViolations).toEqual([]);
};
