import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { duplicateRoutine } from '../../store/edits/copies';
import { openDraft } from '../../store/edits/openDraft';
import { deleteRoutine, setRoutineActive } from '../../store/edits/routines';
import { useDeletion } from '../useDeletion';
import { useEdit } from '../useEdit';
import { useNotice } from '../useNotice';
import { useGate } from '../account/useGate';
import { useRhythmQuestion } from './useRhythmQuestion';
import { useRoutineLinks } from './useRoutineLinks';

/** What can be done with a routine, the same from every screen. */
export function useRoutineActions() {
  const navigation = useNavigation();
  const links = useRoutineLinks();
  const dispatch = useDispatch();
  const gate = useGate();
  const edit = useEdit();
  const notify = useNotice();
  const deleteWithUndo = useDeletion();
  const withRhythm = useRhythmQuestion();
  return useMemo(
    () => ({
      ...links,
      editStep: (routineId, stepId) =>
        gate(() => {
          // The step's screen opens in the same moment as the routine's, and needs its draft.
          dispatch(openDraft(routineId, {}));
          navigation.navigate('RoutineEditor', { routineId });
          navigation.navigate('StepEditor', { stepId });
        }),
      setActive(original, isActive) {
        const draft = { ...original, original, routine: { ...original.routine, isActive } };
        withRhythm(draft, (rhythm) => edit(setRoutineActive(draft.routine.id, isActive, rhythm)));
      },
      duplicate: (routineId, onCopied) =>
        gate(() => {
          const copy = edit(duplicateRoutine(routineId));
          if (!copy) return;
          notify('Duplicated. The copy is off until you switch it on.');
          onCopied?.(copy.result);
        }),
      remove: ({ id, name }, leave) =>
        deleteWithUndo({
          what: 'routine',
          name,
          effect: 'It leaves every day, past ones too. To keep its history, switch it off instead.',
          thunk: deleteRoutine(id),
          leave,
        }),
    }),
    [deleteWithUndo, dispatch, edit, gate, links, navigation, notify, withRhythm],
  );
}
