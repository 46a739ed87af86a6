import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { useColors } from '../../styles';
import { useAfterFirstPaint } from '../hooks/useAfterFirstPaint';
import { useDialogDismissal } from '../hooks/useDialog';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useServices } from '../hooks/useServices';
import { host } from '../services/host';
import { undoWithdrawn } from '../store/slices/notice';
import { lateScreens } from './lateScreens';
import { linking } from './linking';
import { StackScene } from './StackScene';
import { Tabs } from './Tabs';

const { Navigator, Screen } = createNativeStackNavigator();

const { Tabs: tabPaths, ...stackPaths } = linking.config.screens;
const SCREENS = { Tabs, ...lateScreens(Object.keys(stackPaths)) };

// The page title ends up in the browser's history, so it names nothing personal.
const DOCUMENT_TITLE = { enabled: false };

const scene = (props) => <StackScene {...props} />;

export function SignedIn({ initialState }) {
  const navigation = useNavigationContainerRef();
  const dispatch = useDispatch();
  const { reminders } = useServices();
  useAfterFirstPaint(host.protectStorage);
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
      reminders.onOpened((reminder) => {
        if (!navigation.isReady()) return;
        if (reminder?.opens) navigation.navigate('Start', reminder.opens, { pop: true });
        else navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
      }),
    [navigation, reminders],
  );

  function leaveScreen() {
    dismissDialog();
    // On another screen, Undo could lie over one of its controls.
    dispatch(undoWithdrawn());
  }

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      initialState={initialState}
      theme={theme}
      onStateChange={leaveScreen}
      documentTitle={DOCUMENT_TITLE}
    >
      <Navigator screenOptions={{ headerShown: false, animation }} screenLayout={scene}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Screen key={name} name={name} component={component} />
        ))}
      </Navigator>
    </NavigationContainer>
  );
}
