import { useState } from 'react';
import { Missing } from '../../components/common/Missing';
import { StepForm } from '../../components/editor/StepForm';
import { useSharedDraft } from '../../hooks/useDraft';

export function StepEditorScreen({ route }) {
  const { stepId } = route.params;
  const draft = useSharedDraft();
  const current = draft?.steps.find(({ id }) => id === stepId);
  // A removed step stays on its screen while that slides away.
  const [opened] = useState(current);
  const step = current ?? opened;
  return draft && step ? <StepForm draft={draft} step={step} /> : <Missing what="step" />;
}
