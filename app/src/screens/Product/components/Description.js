import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../../components/common/Button';
import Text from '../../../components/common/Text';
import {SPACE} from '../../../constants/theme';

const FOLDED_LINES = 7;
const LONGEST_UNFOLDED = 700;

/** A description, folded when it is long enough to bury the comments. */
const Description = ({text}) => {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const isLong =
    text.length > LONGEST_UNFOLDED ||
    text.split('\n').length > 2 * FOLDED_LINES;
  return (
    <>
      <Text
        selectable
        numberOfLines={isLong && !isUnfolded ? FOLDED_LINES : undefined}>
        {text}
      </Text>
      {isLong && (
        <Button
          small
          variant="plain"
          title={isUnfolded ? 'Show less' : 'Read more'}
          aria-expanded={isUnfolded}
          onPress={() => setIsUnfolded(!isUnfolded)}
          style={styles.fold}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  fold: {alignSelf: 'flex-start', marginLeft: -SPACE.md},
});

export default Description;
