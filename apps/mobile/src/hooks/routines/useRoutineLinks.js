import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useGate } from '../account/useGate';

/** The ways to a routine's screens, the same from every screen. */
export function useRoutineLinks() {
  const navigation = useNavigation();
  const gate = useGate();
  return useMemo(
    () => ({
      create: () => gate(() => navigation.navigate('RoutineEditor')),
      paste: () => gate(() => navigation.navigate('PasteRoutine')),
      open: (routineId) => navigation.navigate('RoutineDetail', { routineId }),
      edit: (routineId) => gate(() => navigation.navigate('RoutineEditor', { routineId })),
      order: () => gate(() => navigation.navigate('RoutineOrder')),
      tag: (routineId) => gate(() => navigation.navigate('TagProducts', { routineId })),
      showHistory: (stepId) => navigation.navigate('StepHistory', { stepId }),
      pause: (routineId) => navigation.navigate('Pause', { routineId }),
      share: (routineId) => gate(() => navigation.navigate('ShareRoutine', { routineId })),
    }),
    [gate, navigation],
  );
}
