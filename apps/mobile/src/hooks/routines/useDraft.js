import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { isDraftOf, openDraft } from '../../store/edits/openDraft';
import { selectIsLocked } from '../../store/selectors/account';
import { isDraftEdited } from '../../store/selectors/draft';
import { draftClosed } from '../../store/slices/draft';
import { draftLeft } from '../../store/slices/leftDrafts';

/** Opens the draft of a routine, or of a new one, for as long as this screen is in the stack. */
export function useOwnDraft(routineId) {
  const store = useStore();
  const navigation = useNavigation();
  const { key, path } = useRoute();

  useLayoutEffect(() => {
    store.dispatch(openDraft(routineId, { resumesNew: Boolean(path) }));
    // On a phone, a link can open another editor above this one.
    const stop = navigation.addListener('focus', () => {
      if (!isDraftOf(store.getState().draft, routineId))
        store.dispatch(openDraft(routineId, { resumesNew: true }));
    });
    return () => {
      stop();
      const { draft } = store.getState();
      if (!isDraftOf(draft, routineId)) return;
      // After a crash the screen is still in the stack. Its draft waits for it, and Today offers it.
      const isInStack = navigation.getState()?.routes.some((route) => route.key === key);
      store.dispatch(isInStack && isDraftEdited(draft) ? draftLeft(draft) : draftClosed());
    };
  }, [key, navigation, path, routineId, store]);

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
