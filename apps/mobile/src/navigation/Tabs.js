import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { enableScreens } from 'react-native-screens';
import { CrashBoundary } from '../components/common/CrashBoundary';
import { TodayScreen } from '../screens/today/TodayScreen';
import { lateScreens } from './lateScreens';
import { TabBar } from './TabBar';

// Off by default in a browser, where the keyboard could then reach the tabs that are behind.
enableScreens();

const { Navigator, Screen } = createBottomTabNavigator();
const SCREENS = {
  Today: TodayScreen,
  ...lateScreens(['Calendar', 'Routines', 'Shelf', 'Settings']),
};
const OPTIONS = { headerShown: false };

const tabBar = (props) => <TabBar {...props} />;
const guarded = ({ children }) => <CrashBoundary>{children}</CrashBoundary>;

export function Tabs() {
  return (
    <Navigator tabBar={tabBar} screenOptions={OPTIONS} screenLayout={guarded}>
      {Object.entries(SCREENS).map(([name, component]) => (
        <Screen key={name} name={name} component={component} />
      ))}
    </Navigator>
  );
}
