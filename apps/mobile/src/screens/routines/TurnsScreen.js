import { TurnForm } from '../../components/turns/TurnForm';
import { useSharedDraft } from '../../hooks/routines/useDraft';

export function TurnsScreen() {
  const draft = useSharedDraft();
  return draft && <TurnForm draft={draft} />;
}
