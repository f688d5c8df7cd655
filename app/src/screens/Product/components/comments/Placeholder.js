import {View} from 'react-native';
import Icon from '../../../../components/common/Icon';
import Text from '../../../../components/common/Text';
import {RADIUS} from '../../../../constants/theme';
import {themedStyles} from '../../../../hooks/useTheme';
import {AVATAR_GAP, avatarSizeOf} from './layout';

const STATES = {
  deleted: {icon: 'comment-off-outline', text: '[deleted]'},
  authorDeleted: {icon: 'account-off-outline', text: '[deleted member]'},
  hidden: {icon: 'eye-off-outline', text: '[hidden]'},
};

/** Keeps the place of a comment whose text and author are gone. */
const Placeholder = ({comment}) => {
  const styles = useStyles();
  const {icon, text} = STATES[comment.state];
  const size = avatarSizeOf(comment);
  return (
    <View style={styles.row}>
      <View style={[styles.blank, {width: size, height: size}]}>
        <Icon name={icon} size={16} />
      </View>
      <Text color="inkMuted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: AVATAR_GAP},
  blank: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.canvas,
  },
  text: {flex: 1},
}));

export default Placeholder;
