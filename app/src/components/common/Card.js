import {View} from 'react-native';
import {RADIUS, SPACE} from '../../constants/theme';
import {themedStyles} from '../../hooks/useTheme';

/** A card on the canvas, with its margins. `flush` leaves out the padding. */
const Card = ({highlighted, flush, style, ...props}) => {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.card,
        !flush && styles.padded,
        highlighted && styles.highlighted,
        style,
      ]}
      {...props}
    />
  );
};

const useStyles = themedStyles(colors => ({
  card: {
    marginHorizontal: SPACE.md,
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
  padded: {padding: SPACE.md},
  highlighted: {backgroundColor: colors.accentSoft},
}));

export default Card;
