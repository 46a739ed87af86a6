import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';

/** Whether this screen has been on show. For one drawn ahead, it turns true in a transition. */
export function useIsVisited() {
  const [isVisited, setIsVisited] = useState(useNavigation().isFocused);
  useFocusEffect(useCallback(() => startTransition(() => setIsVisited(true)), []));
  return isVisited;
}
