import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { newRoutine } from '../forms/routineForm';
import { isDraftEdited } from '../store/edits/changedFields';
import { hasPast } from '../store/edits/routines';
import { selectIsLocked } from '../store/selectors/account';
import { selectToday } from '../store/selectors/plan';
import { selectWholeRoutine } from '../store/selectors/records';
import { draftClosed, draftOpened } from '../store/slices/draft';
import { draftLeft } from '../store/slices/leftDrafts';
import { useServices } from './useServices';

const isDraftOf = (draft, routineId) =>
  Boolean(draft) && (routineId ? draft.routine.id === routineId : draft.isNew);

/** A draft that was cut short comes first. A new one has no id in the address that a reload keeps. */
function draftFor(state, { routineId, isFromAddress, newId }) {
  if (routineId) return state.leftDrafts[routineId] ?? selectWholeRoutine(state, routineId);
  const left = isFromAddress && Object.values(state.leftDrafts).findLast(({ isNew }) => isNew);
  return left || { routine: newRoutine(newId(), selectToday(state)), steps: [], isNew: true };
}

/** Opens the draft of a routine, or of a new one, for as long as this screen is in the stack. */
export function useOwnDraft(routineId) {
  const store = useStore();
  const navigation = useNavigation();
  const { key, path } = useRoute();
  const { newId } = useServices();

  useLayoutEffect(() => {
    const state = store.getState();
    if (isDraftOf(state.draft, routineId)) {
      store.dispatch(draftOpened(state.draft));
    } else {
      const opened = draftFor(state, { routineId, isFromAddress: Boolean(path), newId });
      store.dispatch(
        opened && !selectIsLocked(state)
          ? draftOpened({
              ...opened,
              isFresh: !hasPast((opened.original ?? opened).routine, selectToday(state)),
            })
          : draftClosed(),
      );
    }
    return () => {
      const { draft } = store.getState();
      if (!isDraftOf(draft, routineId)) return;
      // After a crash the screen is still in the stack. Its draft waits for it, and Today offers it.
      const isInStack = navigation.getState()?.routes.some((route) => route.key === key);
      store.dispatch(isInStack && isDraftEdited(draft) ? draftLeft(draft) : draftClosed());
    };
  }, [key, navigation, newId, path, routineId, store]);

  useEffect(() => {
    const state = store.getState();
    if (!state.draft && selectIsLocked(state)) navigation.replace('Paywall');
  }, [navigation, store]);

  return useSelector(({ draft }) => (isDraftOf(draft, routineId) ? draft : null));
}

/** The draft, for a screen above the editor. A reload leaves none, and then the screen closes. */
export function useSharedDraft() {
  const navigation = useNavigation();
  const draft = useSelector((state) => state.draft);
  useEffect(() => {
    if (!draft && navigation.isFocused()) navigation.goBack();
  }, [draft, navigation]);
  return draft;
}
