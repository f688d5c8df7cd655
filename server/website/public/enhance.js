// Every page works without this script. It only saves trips to the server.
import {enhanceLaunchForm} from './launchForm.js';
import {showLocalTime} from './localTime.js';
import {enhancePicker} from './picker.js';

const each = (selector, enhance) =>
  document.querySelectorAll(selector).forEach(element => enhance(element));

each('[data-picker]', enhancePicker);
each('[data-launch-form]', enhanceLaunchForm);
each('input[readonly]', field =>
  field.addEventListener('focus', () => field.select()),
);
each('[data-day]', note => showLocalTime(note, note.dataset.day));
