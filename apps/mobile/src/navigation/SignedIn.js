import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo } from 'react';
import { useColors } from '../../styles';
import { CrashBoundary } from '../components/common/CrashBoundary';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useServices } from '../hooks/useServices';
import { NewPasswordScreen } from '../screens/auth/NewPasswordScreen';
import { CycleScreen } from '../screens/cycle/CycleScreen';
import { RoutineDetailScreen } from '../screens/routines/RoutineDetailScreen';
import { RoutineEditorScreen } from '../screens/routines/RoutineEditorScreen';
import { StepEditorScreen } from '../screens/routines/StepEditorScreen';
import { TurnsScreen } from '../screens/routines/TurnsScreen';
import { PaywallScreen } from '../screens/settings/PaywallScreen';
import { RefusedChangesScreen } from '../screens/settings/RefusedChangesScreen';
import { LinksScreen } from '../screens/sharing/LinksScreen';
import { SharePreviewScreen } from '../screens/sharing/SharePreviewScreen';
import { ShareRoutineScreen } from '../screens/sharing/ShareRoutineScreen';
import { ProductDetailScreen } from '../screens/shelf/ProductDetailScreen';
import { ProductEditorScreen } from '../screens/shelf/ProductEditorScreen';
import { linking } from './linking';
import { Tabs } from './Tabs';

const { Navigator, Screen } = createNativeStackNavigator();

const SCREENS = {
  Tabs,
  RoutineDetail: RoutineDetailScreen,
  RoutineEditor: RoutineEditorScreen,
  StepEditor: StepEditorScreen,
  Turns: TurnsScreen,
  ShareRoutine: ShareRoutineScreen,
  ProductDetail: ProductDetailScreen,
  ProductEditor: ProductEditorScreen,
  SharePreview: SharePreviewScreen,
  Cycle: CycleScreen,
  Links: LinksScreen,
  NewPassword: NewPasswordScreen,
  RefusedChanges: RefusedChangesScreen,
  Paywall: PaywallScreen,
};

// The page title ends up in the browser's history, so it names nothing personal.
const DOCUMENT_TITLE = { enabled: false };

const guarded = ({ children, navigation, route }) => (
  <CrashBoundary onBack={route.name === 'Tabs' ? undefined : navigation.goBack}>
    {children}
  </CrashBoundary>
);

export function SignedIn({ initialState }) {
  const navigation = useNavigationContainerRef();
  const { reminders } = useServices();
  const colors = useColors();
  const animation = useReducedMotion() ? 'none' : 'default';
  const theme = useMemo(() => {
    const base = colors.scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page[1] } };
  }, [colors]);

  useEffect(
    () =>
      reminders.onOpened(
        () =>
          navigation.isReady() && navigation.navigate('Tabs', { screen: 'Today' }, { pop: true }),
      ),
    [navigation, reminders],
  );

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      initialState={initialState}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
    >
      <Navigator screenOptions={{ headerShown: false, animation }} screenLayout={guarded}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Screen key={name} name={name} component={component} />
        ))}
      </Navigator>
    </NavigationContainer>
  );
}
