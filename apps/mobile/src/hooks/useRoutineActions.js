import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { deleteRoutine, duplicateRoutine, setRoutineActive } from '../store/edits/routines';
import { useConfirm } from './useDialog';
import { useEdit } from './useEdit';
import { useNotice } from './useNotice';
import { useGate } from './useGate';

/** What can be done with a routine, the same from every screen. */
export function useRoutineActions() {
  const navigation = useNavigation();
  const gate = useGate();
  const edit = useEdit();
  const notify = useNotice();
  const confirm = useConfirm();
  return useMemo(
    () => ({
      create: () => gate(() => navigation.navigate('RoutineEditor')),
      open: (routineId) => navigation.navigate('RoutineDetail', { routineId }),
      edit: (routineId) => gate(() => navigation.navigate('RoutineEditor', { routineId })),
      share: (routineId) => gate(() => navigation.navigate('ShareRoutine', { routineId })),
      setActive: (routineId, isActive) => edit(setRoutineActive(routineId, isActive)),
      duplicate: (routineId, onCopied) =>
        gate(() => {
          const copy = edit(duplicateRoutine(routineId));
          if (!copy) return;
          notify('Duplicated. The copy is off until you switch it on.');
          onCopied?.(copy.result);
        }),
      async remove({ id, name }, onDeleted) {
        const isSure = await confirm({
          title: `Delete “${name}”?`,
          message:
            'It leaves every day, past ones too. To keep its history, switch it off instead.',
          action: 'Delete routine',
        });
        if (!isSure) return;
        onDeleted?.();
        edit(deleteRoutine(id));
      },
    }),
    [confirm, edit, gate, navigation, notify],
  );
}
