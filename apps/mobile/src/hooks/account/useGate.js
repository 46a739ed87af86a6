import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { selectIsLocked } from '../../store/selectors/account';

/** `gate(action)` runs an action that needs a trial or a subscription, or opens the Paywall. */
export function useGate() {
  const store = useStore();
  const navigation = useNavigation();
  return useCallback(
    (action) => (selectIsLocked(store.getState()) ? navigation.navigate('Paywall') : action()),
    [navigation, store],
  );
}
