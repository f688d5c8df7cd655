import {useId, useState} from 'react';
import {TextInput, View} from 'react-native';
import {formatCount, textLength} from '../../../../domain/text.js';
import {MAX_TEXT_SCALE, RADIUS, SPACE, TYPE} from '../../constants/theme';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {themedStyles, useColors} from '../../hooks/useTheme';
import Text from './Text';

/** A labelled field, with its `error` or `hint` below, and a counter up to `max`. */
const TextField = ({
  label,
  value,
  error,
  hint,
  max,
  multiline,
  onBlur,
  style,
  ...props
}) => {
  const styles = useStyles();
  const colors = useColors();
  const noteId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const length = max ? textLength(value) : 0;
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      <View style={styles.labels}>
        <Text variant="tagline" weight="bold" style={styles.label}>
          {label}
        </Text>
        {max ? (
          <Text
            tabular
            variant="caption"
            color={length > max ? 'danger' : 'inkMuted'}>
            {`${formatCount(length)} / ${formatCount(max)}`}
          </Text>
        ) : null}
      </View>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? noteId : undefined}
        placeholderTextColor={colors.inkMuted}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        value={value}
        multiline={multiline}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          multiline && styles.multiline,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
        {...props}
      />
      {error || hint ? (
        <Text
          id={noteId}
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'inkMuted'}>
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  field: {gap: 6},
  labels: {flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm},
  label: {flex: 1},
  input: {
    ...TYPE.input,
    minHeight: 48,
    padding: SPACE.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.control,
    color: colors.ink,
    backgroundColor: colors.canvas,
  },
  multiline: {minHeight: 104, textAlignVertical: 'top'},
  focused: {borderColor: colors.accentInk},
  invalid: {borderColor: colors.danger, outlineColor: colors.danger},
}));

export default TextField;
