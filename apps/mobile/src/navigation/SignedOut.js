import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useRef } from 'react';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { lateScreens } from './lateScreens';
import { signedOutLinking } from './linking';
import { StackScene } from './StackScene';

const { Navigator, Screen } = createNativeStackNavigator();

const { Privacy, SharePreview } = lateScreens(['Privacy', 'SharePreview']);

/** Welcome, and the screens that anyone may read. `onShareChange` hears of the last link opened. */
export function SignedOut({ initialState, onShareChange }) {
  const shareId = useRef(undefined);
  const followShare = ({ route }) => ({
    focus() {
      shareId.current = route.params?.shareId ?? shareId.current;
      onShareChange(shareId.current);
    },
  });
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer
      linking={signedOutLinking}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Navigator
        screenOptions={{ headerShown: false, animation }}
        screenListeners={followShare}
        screenLayout={(props) => <StackScene {...props} />}
      >
        <Screen name="Welcome" component={WelcomeScreen} />
        <Screen name="SharePreview" component={SharePreview} />
        <Screen name="SignUpToAdd" component={WelcomeScreen} />
        <Screen name="Privacy" component={Privacy} />
      </Navigator>
    </NavigationContainer>
  );
}
