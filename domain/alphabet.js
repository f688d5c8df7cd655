import {foldText} from './searchText.js';

const NOT_A_LETTER = '#';

/** The headings of an A to Z list, in order. */
export const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ', NOT_A_LETTER];

export const letterOf = ({name}) =>
  foldText(name)
    .match(/^[a-z]/)?.[0]
    .toUpperCase() ?? NOT_A_LETTER;
