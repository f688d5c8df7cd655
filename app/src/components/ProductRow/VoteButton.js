import {countOf, formatCount} from '../../../../domain/text.js';
import {RADIUS, SPACE} from '../../constants/theme';
import {themedStyles} from '../../hooks/useTheme';
import {useVote} from '../../hooks/useVote';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

/** A row's upvote. It alone renders when the count changes. */
const VoteButton = ({product}) => {
  const styles = useStyles();
  const {isVoted, count, buttonProps} = useVote(product);
  const ink = isVoted ? 'onAccent' : 'ink';
  return (
    <Touchable
      {...buttonProps}
      label={`Upvote ${product.name}, ${countOf(count, 'upvote')}`}
      style={[styles.button, isVoted && styles.voted]}>
      <Icon name="chevron-up" size={24} color={ink} />
      <Text
        tabular
        variant="button"
        weight="extraBold"
        maxScale={1.4}
        color={ink}>
        {formatCount(count)}
      </Text>
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  button: {
    minWidth: 52,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingBottom: SPACE.xs,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.control,
    outlineOffset: 2,
  },
  voted: {borderColor: colors.accent, backgroundColor: colors.accent},
}));

export default VoteButton;
