import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { enableScreens } from 'react-native-screens';
import { CrashBoundary } from '../components/common/CrashBoundary';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { RoutinesScreen } from '../screens/routines/RoutinesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShelfScreen } from '../screens/shelf/ShelfScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { TabBar } from './TabBar';

// Off by default in a browser, where the keyboard could then reach the tabs that are behind.
enableScreens();

const { Navigator, Screen } = createBottomTabNavigator();
const SCREENS = {
  Today: TodayScreen,
  Calendar: CalendarScreen,
  Routines: RoutinesScreen,
  Shelf: ShelfScreen,
  Settings: SettingsScreen,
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
