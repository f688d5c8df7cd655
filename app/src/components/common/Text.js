import mapValues from 'lodash/mapValues';
import {Platform, StyleSheet, Text as NativeText} from 'react-native';
import {TEXT_SCALE} from '../../constants/textScale';
import {FONTS, MAX_TEXT_SCALE, TYPE} from '../../constants/theme';
import {themedStyles} from '../../hooks/useTheme';

// A browser knows nothing of `maxFontSizeMultiplier`.
const capped = ({fontSize, lineHeight}, maxScale) => ({
  fontSize: (fontSize * maxScale) / TEXT_SCALE,
  lineHeight: (lineHeight * maxScale) / TEXT_SCALE,
});

/**
 * Text in a `variant` of TYPE, a `color` of the palette and a `weight` of FONTS.
 * `heading` is its level as a heading; `maxScale` is for text in a fixed shape.
 */
const Text = ({
  variant = 'body',
  color = 'ink',
  weight,
  tabular,
  center,
  heading,
  maxScale = MAX_TEXT_SCALE,
  style,
  ...props
}) => {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      {...(heading && {role: 'heading', 'aria-level': heading})}
      style={[
        styles.text,
        variants[variant],
        TEXT_SCALE > maxScale && capped(TYPE[variant], maxScale),
        inks[color],
        weights[weight],
        tabular && styles.tabular,
        center ? styles.center : styles.start,
        style,
      ]}
      {...props}
    />
  );
};

const variants = StyleSheet.create(TYPE);
const weights = StyleSheet.create(
  mapValues(FONTS, fontFamily => ({fontFamily})),
);
const useInks = themedStyles(colors => mapValues(colors, color => ({color})));

const styles = StyleSheet.create({
  // Without it, a browser lets one long word push its way out of a row.
  text: {minWidth: 0},
  tabular: {fontVariant: ['tabular-nums']},
  center: {textAlign: 'center'},
  // Right-to-left names stay beside their logos, as they do on a phone.
  start: Platform.select({web: {textAlign: 'left'}, default: {}}),
});

export default Text;
