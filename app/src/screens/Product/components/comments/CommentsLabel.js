import {StyleSheet} from 'react-native';
import {countOf} from '../../../../../../domain/text.js';
import Button from '../../../../components/common/Button';
import SectionLabel from '../../../../components/common/SectionLabel';
import {SPACE} from '../../../../constants/theme';

/** The heading above the comments, with the way back from the unanswered ones. */
const CommentsLabel = ({count, onlyUnanswered, onShowAll}) => {
  const nouns = onlyUnanswered ? ['unanswered', 'unanswered'] : ['comment'];
  return (
    <SectionLabel title={count ? countOf(count, ...nouns) : 'Comments'}>
      {onlyUnanswered && count > 0 && (
        <Button
          small
          variant="plain"
          title="Show all"
          onPress={onShowAll}
          style={styles.showAll}
        />
      )}
    </SectionLabel>
  );
};

const styles = StyleSheet.create({
  showAll: {marginVertical: -7, marginRight: -SPACE.md},
});

export default CommentsLabel;
