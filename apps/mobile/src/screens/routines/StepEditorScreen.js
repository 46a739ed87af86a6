import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Missing } from '../../components/common/Missing';
import { StepForm } from '../../components/stepEditor/StepForm';
import { useSharedDraft } from '../../hooks/routines/useDraft';

export function StepEditorScreen({ navigation, route }) {
  const { stepId } = route.params;
  const draft = useSharedDraft();
  // The address can name any time of a step that has several.
  const [id] = useState(
    () => draft?.steps.find(({ times }) => times?.some((time) => time.id === stepId))?.id ?? stepId,
  );
  const current = draft?.steps.find((each) => each.id === id);
  // A removed step stays on its screen while that slides away.
  const [opened] = useState(current);
  const step = current ?? opened;
  // The stages' screen, above this one, can remove it too.
  const hasGone = useIsFocused() && Boolean(draft && opened && !current);
  useEffect(() => {
    if (hasGone && navigation.isFocused()) navigation.goBack();
  }, [hasGone, navigation]);
  return draft && step ? <StepForm draft={draft} step={step} /> : <Missing what="step" />;
}
