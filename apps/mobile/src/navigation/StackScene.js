import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { View } from 'react-native';
import { CrashBoundary } from '../components/frame/CrashBoundary';
import { pageStyles } from '../components/frame/Page';
import { focus } from '../services/input/focus';

/** Around each screen of the stack: it takes the keyboard's focus, and a crash stays inside it. */
export function StackScene({ navigation, route, children }) {
  const view = useRef(null);
  useFocusEffect(useCallback(() => focus.enter(view.current), []));
  return (
    <View ref={view} role="main" style={pageStyles.fill}>
      <CrashBoundary onBack={route.name === 'Tabs' ? undefined : navigation.goBack}>
        {children}
      </CrashBoundary>
    </View>
  );
}
