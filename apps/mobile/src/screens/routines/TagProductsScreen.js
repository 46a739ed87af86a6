import { identityOf } from '@selfcare/planner';
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import intersection from 'lodash/intersection';
import union from 'lodash/union';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Missing } from '../../components/common/Missing';
import { Page } from '../../components/frame/Page';
import { Screen } from '../../components/frame/Screen';
import { Hint } from '../../components/common/Text';
import { AppliesFrom } from '../../components/editor/AppliesFrom';
import { RoutineForm } from '../../components/editor/RoutineForm';
import { ProductPicker, UNFINISHED_SEARCH } from '../../components/shelf/ProductPicker';
import { isWaitingCopy } from '../../forms/routine/copies';
import { useOwnDraft } from '../../hooks/routines/useDraft';
import { useEdit } from '../../hooks/useEdit';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { changeDraftStep } from '../../store/edits/changeDraft';
import { saveRoutine } from '../../store/edits/routines';
import { isDraftEdited } from '../../store/selectors/draft';
import { selectLive } from '../../store/selectors/records';
import { listed } from '../../text/words';

/** One step, or all the `stages` of one. What is tagged or untagged here is so in each of them. */
function StepProducts({ stages, ...props }) {
  const dispatch = useDispatch();
  const titles = listed([...new Set(stages.map(({ title }) => title))]);
  const tagged = union(...stages.map(({ productIds }) => productIds));

  function change(ids) {
    for (const { id, productIds } of stages) {
      const kept = intersection(productIds, ids);
      dispatch(changeDraftStep(id, { productIds: [...kept, ...difference(ids, tagged)] }));
    }
  }

  return (
    <Card>
      <ProductPicker
        label={`Product for ${titles}`}
        heading={titles}
        title={stages[0].title}
        multiple
        isBrief
        value={tagged}
        onChange={change}
        {...props}
      />
    </Card>
  );
}

function TagForm({ draft }) {
  const edit = useEdit();
  const [queries, setQueries] = useState({});
  const [failedSaves, setFailedSaves] = useState(0);
  const isUnfinished = (id) => Boolean(queries[id]?.trim());
  const hasUnfinished = Object.keys(queries).some(isUnfinished);
  const leave = useLeaveGuard(isDraftEdited(draft) || hasUnfinished);

  function save() {
    if (hasUnfinished) return setFailedSaves(failedSaves + 1);
    if (edit(saveRoutine(draft))) leave();
  }

  return (
    <Screen
      title="Tag products"
      failedSaves={failedSaves}
      footer={
        <>
          {!isWaitingCopy(draft.original.routine) && <AppliesFrom draft={draft} />}
          <Button label="Save products" onPress={save} />
        </>
      }
    >
      <Hint centered>What do you use for each step of {draft.routine.name}?</Hint>
      {Object.entries(groupBy(draft.steps, identityOf)).map(([id, stages]) => (
        <StepProducts
          key={id}
          stages={stages}
          category={draft.routine.category}
          query={queries[id] ?? ''}
          error={failedSaves > 0 && isUnfinished(id) && UNFINISHED_SEARCH}
          onQuery={(text) => setQueries({ ...queries, [id]: text })}
        />
      ))}
    </Screen>
  );
}

/** Tags all the steps of a routine on one screen. It works on the editor's draft. */
export function TagProductsScreen({ route }) {
  const id = route.params.routineId;
  const draft = useOwnDraft(id);
  const isMissing = useSelector((state) => !selectLive(state, 'routine', { id }));
  // A draft that was cut short may hold other changes, which must be seen before they are saved.
  if (draft?.wasLeft) return <RoutineForm draft={draft} />;
  if (draft) return <TagForm draft={draft} />;
  return isMissing ? <Missing what="routine" /> : <Page />;
}
