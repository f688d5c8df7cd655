import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {NavigationContainer} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import Overlays from '../components/Overlays';
import {navigationTheme} from '../constants/theme';
import {useFreshRelations} from '../hooks/useFreshRelations';
import {usePushes} from '../hooks/usePushes';
import {useColors} from '../hooks/useTheme';
import {LINKING} from './linking';
import {TABS} from './routes';
import TabBar from './TabBar';
import TabStack from './TabStack';

const Tabs = createBottomTabNavigator();

const TAB_OPTIONS = {headerShown: false};
const DOCUMENT_TITLE = {
  formatter: (options, route) => `${options?.title ?? route?.name} · Sunup`,
};

const renderTabBar = props => <TabBar {...props} />;

const BackgroundWork = () => {
  useFreshRelations();
  usePushes();
  return null;
};

/** The tabs, their stacks, and what lies above them. */
const AppNavigator = () => {
  const colors = useColors();
  const theme = useMemo(() => navigationTheme(colors), [colors]);
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      theme={theme}
      linking={LINKING}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setIsReady(true)}>
      <Tabs.Navigator
        backBehavior="history"
        tabBar={renderTabBar}
        screenOptions={TAB_OPTIONS}>
        {Object.keys(TABS).map(name => (
          <Tabs.Screen key={name} name={name} component={TabStack} />
        ))}
      </Tabs.Navigator>
      <Overlays />
      {isReady && <BackgroundWork />}
    </NavigationContainer>
  );
};

export default AppNavigator;
