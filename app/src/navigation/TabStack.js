import {createStackNavigator} from '@react-navigation/stack';
import {StyleSheet} from 'react-native';
import {useMotion} from '../hooks/useMotion';
import {useMemberId} from '../state/session';
import {SCREENS, TABS} from './routes';

const Stack = createStackNavigator();

/** One tab's stack. A member's own screens leave it at sign-out. */
const TabStack = ({route}) => {
  const isMember = Boolean(useMemberId());
  const {isReduced} = useMotion();
  const screens = Object.entries(SCREENS).filter(
    ([, {tab = route.name, isForMembers}]) =>
      tab === route.name && (isMember || !isForMembers),
  );

  return (
    <Stack.Navigator
      initialRouteName={TABS[route.name].root}
      screenOptions={{
        headerShown: false,
        cardStyle: styles.card,
        ...(isReduced && {animation: 'none'}),
      }}>
      {screens.map(([name, {component}]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
};

const styles = StyleSheet.create({
  // In a browser the stack would otherwise grow with its list and scroll the page.
  card: {flex: 1},
});

export default TabStack;
