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
import { useDialogDismissal } from '../hooks/useDialog';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useServices } from '../hooks/useServices';
import { lateScreens } from './lateScreens';
import { linking } from './linking';
import { Tabs } from './Tabs';

const { Navigator, Screen } = createNativeStackNavigator();

const { Tabs: tabPaths, ...stackPaths } = linking.config.screens;
const SCREENS = { Tabs, ...lateScreens(Object.keys(stackPaths)) };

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
  // The browser's Back can change the screen under an open question, and a 401 can remove it.
  const dismissDialog = useDialogDismissal();
  useEffect(() => dismissDialog, [dismissDialog]);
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
      onStateChange={dismissDialog}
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
