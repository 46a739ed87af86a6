import { useSelector } from 'react-redux';
import { Missing } from '../../components/common/Missing';
import { Page } from '../../components/frame/Page';
import { RoutineForm } from '../../components/editor/RoutineForm';
import { useOwnDraft } from '../../hooks/routines/useDraft';
import { selectLive } from '../../store/selectors/records';

export function RoutineEditorScreen({ route }) {
  const id = route.params?.routineId;
  const draft = useOwnDraft(id);
  const isMissing = useSelector((state) => Boolean(id) && !selectLive(state, 'routine', { id }));
  // The form starts afresh when a draft that was left gives way to the saved routine.
  if (draft) return <RoutineForm key={draft.wasLeft} draft={draft} />;
  return isMissing ? <Missing what="routine" /> : <Page />;
}
