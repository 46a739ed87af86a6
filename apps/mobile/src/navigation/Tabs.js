import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TodayScreen } from '../screens/today/TodayScreen';
import { lateScreens } from './lateScreens';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';

const { Navigator, Screen } = createBottomTabNavigator();
const SCREENS = {
  Today: TodayScreen,
  ...lateScreens(['Calendar', 'Routines', 'Shelf', 'Settings']),
};
const OPTIONS = { headerShown: false };

const tabBar = (props) => <TabBar {...props} />;
const scene = ({ children }) => <TabScene>{children}</TabScene>;

export function Tabs() {
  return (
    <Navigator tabBar={tabBar} screenOptions={OPTIONS} screenLayout={scene}>
      {Object.entries(SCREENS).map(([name, component]) => (
        <Screen key={name} name={name} component={component} />
      ))}
    </Navigator>
  );
}
