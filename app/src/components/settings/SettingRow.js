import {View} from 'react-native';
import {SPACE} from '../../constants/theme';
import {themedStyles, useLayout} from '../../hooks/useTheme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const NARROWEST_WORDS = 80;

/**
 * An icon (a name or an element), a `title` and a `detail`, with any children at
 * the right. With `onPress` the whole row is the control; without, a child may be.
 */
const SettingRow = ({icon, title, detail, isDanger, children, ...props}) => {
  const styles = useStyles();
  const {textScale} = useLayout();
  const Row = props.onPress ? Touchable : View;
  return (
    <Row style={styles.row} {...props}>
      <View style={styles.mark}>
        {typeof icon === 'string' ? (
          <Icon
            name={icon}
            size={22}
            color={isDanger ? 'danger' : 'inkMuted'}
          />
        ) : (
          icon
        )}
      </View>
      <View style={styles.body}>
        <View style={[styles.words, {flexBasis: NARROWEST_WORDS * textScale}]}>
          <Text
            variant="button"
            weight="semiBold"
            color={isDanger ? 'danger' : 'ink'}>
            {title}
          </Text>
          {detail ? (
            <Text variant="tagline" color="inkMuted">
              {detail}
            </Text>
          ) : null}
        </View>
        {!props.onPress && children}
      </View>
      {props.onPress && children}
    </Row>
  );
};

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 53,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    outlineOffset: -3,
  },
  mark: {minWidth: 24, alignItems: 'center'},
  // With large text, a control moves below the words instead of squeezing them.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
  },
  words: {flexGrow: 1, flexShrink: 1, paddingVertical: 6},
}));

export default SettingRow;
