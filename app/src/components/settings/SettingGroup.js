import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../constants/theme';
import Card from '../common/Card';
import SectionLabel from '../common/SectionLabel';
import Text from '../common/Text';
import Rows from './Rows';

/** A card of SettingRows, with a `title` above and a `note` below. */
const SettingGroup = ({title, note, children}) => (
  <View style={styles.group}>
    <SectionLabel title={title} />
    <Card flush>
      <Rows>{children}</Rows>
    </Card>
    {note ? (
      <Text variant="caption" color="inkMuted" style={styles.note}>
        {note}
      </Text>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  group: {paddingBottom: SPACE.xs},
  note: {paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm},
});

export default SettingGroup;
