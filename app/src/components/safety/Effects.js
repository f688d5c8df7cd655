import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../constants/theme';
import Icon from '../common/Icon';
import Text from '../common/Text';

/** What an action will do, as a list of `[icon, sentence]`. */
const Effects = ({effects}) => (
  <View role="list" style={styles.list}>
    {effects.map(([icon, sentence]) => (
      <View key={icon} role="listitem" style={styles.effect}>
        <Icon name={icon} />
        <Text style={styles.sentence}>{sentence}</Text>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: {gap: 10, paddingBottom: SPACE.sm},
  effect: {flexDirection: 'row', gap: SPACE.md},
  sentence: {flex: 1},
});

export default Effects;
