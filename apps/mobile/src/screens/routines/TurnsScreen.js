import { TurnForm } from '../../components/editor/TurnForm';
import { useSharedDraft } from '../../hooks/useDraft';

export function TurnsScreen() {
  const draft = useSharedDraft();
  return draft && <TurnForm draft={draft} />;
}
