import {StyleSheet} from 'react-native';
import {SERVER_URL} from '../../constants/serverUrl';
import {SPACE} from '../../constants/theme';
import Text from '../common/Text';
import TextLink from '../common/TextLink';

const SMALL_PRINT = {variant: 'caption', color: 'inkMuted'};

/** What signing in accepts, with links to the website. */
const TermsNote = () => (
  <Text center {...SMALL_PRINT} style={styles.note}>
    By continuing you accept the{' '}
    <TextLink url={`${SERVER_URL}/terms`} {...SMALL_PRINT}>
      Terms
    </TextLink>{' '}
    and{' '}
    <TextLink url={`${SERVER_URL}/privacy`} {...SMALL_PRINT}>
      Privacy policy
    </TextLink>
    .
  </Text>
);

const styles = StyleSheet.create({
  note: {paddingTop: 14, paddingBottom: SPACE.xs},
});

export default TermsNote;
