import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {
  MAX_TEXT_SCALE,
  RADIUS,
  SPACE,
  TOUCH_TARGET,
  TYPE,
} from '../../constants/theme';
import {themedStyles, useColors} from '../../hooks/useTheme';
import Icon from './Icon';
import IconButton from './IconButton';

/** A search or filter field in a header, with a button that clears it. */
const ChromeField = ({
  label,
  icon = 'magnify',
  value,
  onChangeText,
  ...props
}) => {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon name={icon} color="onChromeMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onChromeMuted}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...props}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label="Clear"
          size={18}
          color="onChromeMuted"
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.raised,
  },
  focused: {boxShadow: `0 0 0 2px ${colors.accent}`},
  input: {
    ...TYPE.input,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.sm,
    color: colors.onChrome,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

export default ChromeField;
