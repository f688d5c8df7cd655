import {showLocalTime} from './localTime.js';

const shownIn = field => field.value.trim() || field.placeholder;

const toChip = box =>
  Object.assign(document.createElement('span'), {
    className: 'chip',
    textContent: box.parentElement.textContent,
  });

/** Keeps the preview and the local start time in step with the form. */
export const enhanceLaunchForm = form => {
  const {name, tagline, logo, removeLogo, launchDay} = form.elements;
  const row = form.querySelector('.row');
  let chosenLogo;

  const update = () => {
    const logoUrl =
      chosenLogo ||
      (!removeLogo?.checked && logo.dataset.current) ||
      `/submit/monogram.svg?${new URLSearchParams({name: shownIn(name)})}`;
    for (const image of form.querySelectorAll('img')) {
      if (image.getAttribute('src') !== logoUrl) {
        image.src = logoUrl;
      }
    }
    const chosen = [...form.querySelectorAll('[name=categoryIds]:checked')];
    row.querySelector('h3').textContent = shownIn(name);
    row.querySelector('.row-tagline bdi').textContent = shownIn(tagline);
    row.querySelector('.row-chips').replaceChildren(...chosen.map(toChip));
  };

  logo.addEventListener('input', () => {
    const [file] = logo.files;
    const isTooLarge = file?.size > Number(logo.dataset.maxBytes);
    logo.setCustomValidity(isTooLarge ? 'Choose a smaller image.' : '');
    logo.reportValidity();
    chosenLogo = file && URL.createObjectURL(file);
  });
  form.addEventListener('input', update);
  update();

  if (launchDay) {
    const showStart = () =>
      showLocalTime(form.querySelector('.local-time'), launchDay.value);
    launchDay.addEventListener('input', showStart);
    showStart();
  }
};
