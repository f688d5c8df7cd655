import {createContext, useContext} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {TEXT_SCALE} from '../constants/textScale';
import {COLUMN_WIDTH, MAX_TEXT_SCALE, PALETTES} from '../constants/theme';

/** "light" or "dark". One subscription at the root serves every component. */
export const SchemeContext = createContext('light');

export const useColors = () => PALETTES[useContext(SchemeContext)];

/** Makes a `useStyles` hook from `colors => styles`. */
export const themedStyles = build => {
  const sheets = {};
  return function useStyles() {
    const scheme = useContext(SchemeContext);
    sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme]));
    return sheets[scheme];
  };
};

/** The app's width, and how much larger than usual its text is. */
export const useLayout = () => {
  const {width, fontScale} = useWindowDimensions();
  return {
    width: Math.min(width, COLUMN_WIDTH),
    textScale: Math.min(fontScale * TEXT_SCALE, MAX_TEXT_SCALE),
  };
};
