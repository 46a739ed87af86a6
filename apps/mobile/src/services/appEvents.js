import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { API_URL } from './config';

// By default it would poll an address of Google's.
NetInfo.configure({
  reachabilityUrl: `${API_URL}/health`,
  reachabilityTest: async (response) => response.ok,
});

const onAppState = (wanted) => (listener) => {
  const subscription = AppState.addEventListener(
    'change',
    (state) => state === wanted && listener(),
  );
  return () => subscription.remove();
};

export const appEvents = {
  onForeground: onAppState('active'),
  onBackground: onAppState('background'),
  onConnectionChange: (listener) => NetInfo.addEventListener(() => listener()),
};
