import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {View} from 'react-native';
import Icon from '../components/common/Icon';
import Text from '../components/common/Text';
import Touchable from '../components/common/Touchable';
import {RADIUS, SPACE} from '../constants/theme';
import {themedStyles} from '../hooks/useTheme';
import {useUnreadCount} from '../hooks/useUnreadCount';
import {TABS} from './routes';

const LARGEST_BADGE = 99;

const Tab = ({name, isSelected, unread, onPress}) => {
  const styles = useStyles();
  const {root: title, icon} = TABS[name];
  const ink = isSelected ? 'accent' : 'onChromeMuted';
  return (
    <Touchable
      role="tab"
      label={unread > 0 ? `${title}, ${unread} unread` : title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}>
      <Icon name={icon} size={24} color={ink} />
      <Text variant="small" color={ink} maxScale={1.2} numberOfLines={1}>
        {title}
      </Text>
      {unread > 0 && (
        <View style={styles.badge}>
          <Text
            center
            variant="small"
            weight="extraBold"
            color="onAccent"
            maxScale={1}>
            {unread > LARGEST_BADGE ? `${LARGEST_BADGE}+` : unread}
          </Text>
        </View>
      )}
    </Touchable>
  );
};

/** The five tabs. On a product they give way to its comment field. */
const TabBar = ({state, navigation, insets}) => {
  const styles = useStyles();
  const unreadCount = useUnreadCount();
  const current = state.routes[state.index];

  const select = route => {
    // On the current tab, this returns to its first screen or scrolls to the top.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (route !== current) {
      navigation.navigate(route.name);
    }
  };

  return getFocusedRouteNameFromRoute(current) === 'Product' ? null : (
    <View
      role="tablist"
      aria-label="Sections"
      style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map(route => (
        <Tab
          key={route.key}
          name={route.name}
          isSelected={route === current}
          unread={route.name === 'MeTab' ? unreadCount : 0}
          onPress={() => select(route)}
        />
      ))}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  bar: {flexDirection: 'row', backgroundColor: colors.chrome},
  tab: {
    flexGrow: 1,
    minWidth: '18%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  badge: {
    position: 'absolute',
    top: 2,
    left: '52%',
    minWidth: 20,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    borderWidth: 2,
    borderColor: colors.chrome,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
}));

export default TabBar;
