/** The groups of search results, in order, with their titles. */
export const SEARCH_GROUPS = new Map([
  ['products', 'Products'],
  ['makers', 'Makers'],
  ['categories', 'Categories'],
]);

export const SEARCH_OFFLINE = {
  icon: 'cloud-off-outline',
  title: 'Search needs a connection.',
  message: 'What you opened before is still there to read.',
};

export const noResultsFor = term => ({
  icon: 'magnify-remove-outline',
  title: `No results for '${term}'`,
  message: 'Check the spelling, or try fewer words.',
});
