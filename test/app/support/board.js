import {screen, waitFor} from '@testing-library/react-native';

export const upvoteOf = name => new RegExp(`^Upvote ${name},`);

export const findVotes = (name, count, {voted = false} = {}) =>
  screen.findByRole('button', {
    name: new RegExp(`^Upvote ${name}, ${count} upvotes?$`),
    selected: voted,
  });

/** Waits until today's board hears of votes. */
export const findLiveMark = () => screen.findByText(/^Live/);

/** Waits for these products to hold ranks 1, 2, 3 and so on. */
export const expectOrder = names =>
  waitFor(() => {
    const ranks = screen.getAllByLabelText(/^Rank /);
    const shown = [];
    screen.getAllByTestId('product-name').forEach((name, index) => {
      const rank = ranks[index].props['aria-label'].replace('Rank ', '');
      shown[rank - 1] = name.props.children;
    });
    expect(shown).toEqual(names);
  });

/** A promise that a test settles, to hold a request back until then. */
export const createGate = () => {
  let open;
  const opened = new Promise(resolve => {
    open = resolve;
  });
  return {open, opened};
};
