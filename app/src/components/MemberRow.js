import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {SPACE} from '../constants/theme';
import Card from './common/Card';
import MemberLine from './MemberLine';

/** The one row of every list of members: a MemberLine on a card. */
const MemberRow = props => (
  <Card flush style={styles.card}>
    <MemberLine {...props} />
  </Card>
);

const styles = StyleSheet.create({
  card: {paddingHorizontal: SPACE.md},
});

export default memo(MemberRow);
