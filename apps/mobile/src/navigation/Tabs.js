import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useAfterFirstPaint } from '../hooks/useAfterFirstPaint';
import { TodayScreen } from '../screens/today/TodayScreen';
import { lateCode } from './lateCode';
import { lateScreens } from './lateScreens';
import { PLACEMENT, TabBar } from './TabBar';
import { TabScene } from './TabScene';

const { Navigator, Screen } = createBottomTabNavigator();
const SCREENS = {
  Today: TodayScreen,
  ...lateScreens(['Calendar', 'Routines', 'Shelf', 'Settings']),
};
const OPTIONS = { headerShown: false, tabBarPosition: PLACEMENT.position };

const tabBar = (props) => <TabBar {...props} />;
const scene = ({ children }) => <TabScene>{children}</TabScene>;

export function Tabs() {
  useAfterFirstPaint(lateCode.prefetch);
  return (
    <Navigator tabBar={tabBar} screenOptions={OPTIONS} screenLayout={scene}>
      {Object.entries(SCREENS).map(([name, component]) => (
        <Screen key={name} name={name} component={component} />
      ))}
    </Navigator>
  );
}
