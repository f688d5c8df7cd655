import {StyleSheet} from 'react-native';
import Text from '../../../components/common/Text';
import {SPACE} from '../../../constants/theme';

/** A line about what was typed, just under the field. */
const Note = ({children}) => (
  <Text
    role="status"
    aria-live="polite"
    variant="tagline"
    color="inkMuted"
    style={styles.note}>
    {children}
  </Text>
);

const styles = StyleSheet.create({
  note: {paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm},
});

export default Note;
