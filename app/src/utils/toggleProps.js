import {Platform} from 'react-native';

/** Tells a screen reader that a button is on. Phones know no `aria-pressed`. */
export const toggleProps = isOn =>
  Platform.OS === 'web' ? {'aria-pressed': isOn} : {'aria-selected': isOn};
