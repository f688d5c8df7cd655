import {firstCharacters} from './text.js';

// White text keeps a contrast of 4.5 on each.
const MONOGRAM_COLORS = [
  '#0F7F5F',
  '#5B4BDB',
  '#C2365F',
  '#1170C4',
  '#B9510F',
  '#7A5A3A',
  '#8A3FB8',
  '#0E7C80',
  '#B0447C',
  '#44598A',
];

/** The letters and colour that stand in for a missing logo or avatar. */
export const monogramOf = name => {
  const words = name.trim().split(/\s+/);
  const named = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  const sum = [...name].reduce((total, char) => total + char.codePointAt(0), 0);
  return {
    letters: named.map(word => firstCharacters(word, 1).toUpperCase()).join(''),
    color: MONOGRAM_COLORS[sum % MONOGRAM_COLORS.length],
  };
};
