import { stagesOf } from '@selfcare/planner';
import { useState } from 'react';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/frame/Screen';
import { Hint } from '../../components/common/Text';
import { RampForm } from '../../components/stages/RampForm';
import { stepsForRamps } from '../../forms/routine/rampForm';
import { titleOf } from '../../forms/routine/routineForm';
import { useSharedDraft } from '../../hooks/routines/useDraft';
import { plural } from '../../text/words';

export function RampScreen({ route }) {
  const draft = useSharedDraft();
  // The step as it was when it was chosen: saving the stages may remove it.
  const [step, setStep] = useState(() =>
    draft?.steps.find(({ id }) => id === route.params?.stepId),
  );
  if (!draft) return null;
  if (step) return <RampForm draft={draft} step={step} />;
  return (
    <Screen title="Build up slowly">
      <Hint centered>Which step changes over time?</Hint>
      <Card flush>
        {stepsForRamps(draft.steps).map((each) => (
          <ListRow
            key={each.id}
            title={titleOf(each)}
            description={each.rampId && plural(stagesOf(draft.steps, each.rampId).length, 'stage')}
            onPress={() => setStep(each)}
          />
        ))}
      </Card>
    </Screen>
  );
}
