/** Presses a button of the sheet or dialog that is open. */
export const choose = (page, name) =>
  page.getByRole('dialog').getByRole('button', {name, exact: true}).click();

/** Picks `item` from the "…" menu of the comment by `name`. */
export const chooseForComment = async (page, name, item) => {
  await page
    .getByRole('button', {name: `Options for ${name}'s comment`})
    .click();
  await choose(page, item);
};

export const submitReport = async (page, reason) => {
  await page.getByRole('radio', {name: reason}).click();
  await choose(page, 'Submit report');
};
