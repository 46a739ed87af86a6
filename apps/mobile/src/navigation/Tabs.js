import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TodayScreen } from '../screens/today/TodayScreen';
import { lateScreens, useLateScreensLoaded } from './lateScreens';
import { PLACEMENT, TabBar } from './TabBar';
import { TabScene } from './TabScene';

const { Navigator, Screen } = createBottomTabNavigator();
const SCREENS = {
  Today: TodayScreen,
  ...lateScreens(['Calendar', 'Routines', 'Shelf', 'Settings']),
};
const OPTIONS = { headerShown: false, lazy: false, tabBarPosition: PLACEMENT.position };

const tabBar = (props) => <TabBar {...props} />;

export function Tabs() {
  const drawsAhead = useLateScreensLoaded();
  const scene = ({ children }) => <TabScene drawsAhead={drawsAhead}>{children}</TabScene>;
  return (
    <Navigator tabBar={tabBar} screenOptions={OPTIONS} screenLayout={scene}>
      {Object.entries(SCREENS).map(([name, component]) => (
        <Screen key={name} name={name} component={component} />
      ))}
    </Navigator>
  );
}
