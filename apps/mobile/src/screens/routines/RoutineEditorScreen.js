import { useSelector } from 'react-redux';
import { Missing } from '../../components/common/Missing';
import { Page } from '../../components/common/Page';
import { RoutineForm } from '../../components/editor/RoutineForm';
import { useOwnDraft } from '../../hooks/useDraft';
import { selectLive } from '../../store/selectors/records';

export function RoutineEditorScreen({ route }) {
  const id = route.params?.routineId;
  const draft = useOwnDraft(id);
  const isMissing = useSelector((state) => Boolean(id) && !selectLive(state, 'routine', { id }));
  if (draft) return <RoutineForm draft={draft} />;
  return isMissing ? <Missing what="routine" /> : <Page />;
}
