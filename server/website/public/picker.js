import {createCategoryFinder} from '../../../domain/categoryFinder.js';
import {toPhrase} from '../../../domain/searchText.js';

/** Filters as one types, shows the chosen categories and stops at the limit. */
export const enhancePicker = picker => {
  const filter = picker.elements.filter;
  const categories = [...picker.querySelectorAll('[type=checkbox]')].map(
    box => ({
      box,
      name: box.parentElement.textContent,
      aliases: box.dataset.aliases.split(','),
      productCount: 0,
    }),
  );
  const find = createCategoryFinder(categories);

  const toRemoveButton = ({box, name}) => {
    const button = Object.assign(document.createElement('button'), {
      type: 'button',
      className: 'button',
      textContent: name,
      ariaLabel: `Remove ${name}`,
    });
    button.addEventListener('click', () => {
      box.click();
      filter.focus();
    });
    return button;
  };

  const showChosen = () => {
    const chosen = categories.filter(({box}) => box.checked);
    const isFull = chosen.length >= Number(picker.dataset.most);
    for (const {box} of categories) {
      box.disabled = isFull && !box.checked;
    }
    picker
      .querySelector('.chosen')
      .replaceChildren(...chosen.map(toRemoveButton));
  };

  filter.addEventListener('input', () => {
    const found = filter.value.trim()
      ? find(toPhrase(filter.value))
      : categories;
    const shown = new Set(found.map(({box}) => box));
    for (const {box} of categories) {
      box.parentElement.hidden = !shown.has(box);
    }
  });
  // Enter here means "filter", and would otherwise send the whole form.
  filter.addEventListener('keydown', event => {
    if (event.key === 'Enter') {
      event.preventDefault();
    }
  });
  picker.querySelector('.choices').addEventListener('change', showChosen);
  showChosen();
};
