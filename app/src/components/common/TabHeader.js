import {StyleSheet, View} from 'react-native';
import {SPACE, TOUCH_TARGET} from '../../constants/theme';
import Chrome from './Chrome';
import RefreshButton from './RefreshButton';
import Text from './Text';

/** The header of a tab's first screen: a large title, with controls below it. */
const TabHeader = ({title, leading, actions, children}) => (
  <Chrome>
    <View style={styles.row}>
      {leading}
      <Text
        heading={1}
        variant="title"
        color="onChrome"
        maxScale={1.25}
        numberOfLines={1}
        style={styles.title}>
        {title}
      </Text>
      {actions}
      <RefreshButton style={styles.refresh} />
    </View>
    {children}
  </Chrome>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH_TARGET,
  },
  title: {flexGrow: 1},
  refresh: {marginLeft: -SPACE.sm},
});

export default TabHeader;
