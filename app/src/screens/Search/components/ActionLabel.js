import {StyleSheet} from 'react-native';
import Button from '../../../components/common/Button';
import SectionLabel from '../../../components/common/SectionLabel';
import {SPACE} from '../../../constants/theme';

/** A SectionLabel with a button at its right: `action` holds the Button's props. */
const ActionLabel = ({title, action}) => (
  <SectionLabel title={title} style={styles.label}>
    <Button small variant="plain" {...action} />
  </SectionLabel>
);

const styles = StyleSheet.create({
  label: {marginTop: -SPACE.sm, paddingRight: SPACE.xs},
});

export default ActionLabel;
