import {expect} from '@playwright/test';

/** A product's upvote button on the screen that is showing. */
export const upvoteButton = (page, name) =>
  page.getByRole('button', {name: `Upvote ${name},`});

export const expectVotes = async (page, name, count, {voted = false} = {}) => {
  const button = upvoteButton(page, name);
  await expect(button).toHaveText(new RegExp(`(^|\\D)${count}$`));
  await expect(button).toHaveAttribute('aria-pressed', String(voted));
};

/** The products' names from the top down. Recycled rows are in no order in the page. */
export const namesShown = page =>
  page.getByTestId('product-name').evaluateAll(names =>
    names
      .filter(
        name => name.checkVisibility() && !name.closest('[aria-hidden=true]'),
      )
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map(name => name.textContent),
  );

export const expectOrder = (page, names) =>
  expect.poll(() => namesShown(page)).toEqual(names);

/** Waits until today's board hears of votes. */
export const expectLive = page =>
  expect(page.getByRole('timer')).toContainText('Live');

export const dayButton = page => page.getByRole('button', {name: 'Pick a day'});

export const press = (page, name, role = 'button') =>
  page.getByRole(role, {name, exact: true}).click();

/** Picks a date such as `{year: 2020, month: 'January', day: 2}` in the calendar. */
export const pickDay = async (page, {year, month, day}) => {
  await dayButton(page).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByTestId('btn-year').click();
  await press(sheet, String(year));
  await sheet.getByTestId('btn-month').click();
  await press(sheet, month);
  await press(sheet, String(day));
  await expect(sheet).toBeHidden();
};
