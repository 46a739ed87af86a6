import { useState } from 'react';
import { Missing } from '../../components/common/Missing';
import { StepForm } from '../../components/editor/StepForm';
import { useSharedDraft } from '../../hooks/useDraft';

export function StepEditorScreen({ route }) {
  const { stepId } = route.params;
  const draft = useSharedDraft();
  const [step] = useState(() => draft?.steps.find(({ id }) => id === stepId));
  return draft && step ? <StepForm draft={draft} opened={step} /> : <Missing what="step" />;
}
