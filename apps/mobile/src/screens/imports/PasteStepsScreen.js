import { useDispatch } from 'react-redux';
import { PasteForm } from '../../components/imports/PasteForm';
import { WithIntake } from '../../components/imports/WithIntake';
import { useSharedDraft } from '../../hooks/routines/useDraft';
import { useEdit } from '../../hooks/useEdit';
import { useLoaded } from '../../hooks/useTask';
import { addPastedSteps } from '../../store/imports/draftSteps';
import { loadIntake } from '../../store/imports/loadIntake';
import { draftChanged } from '../../store/slices/draft';

/** The review of a paste into the editor's "Add a step", if any of it is unsure or left out. */
export function PasteStepsScreen({ navigation }) {
  const intake = useLoaded(loadIntake);
  const dispatch = useDispatch();
  const edit = useEdit();
  const draft = useSharedDraft();
  return (
    draft && (
      <WithIntake title="Paste steps" intake={intake}>
        <PasteForm
          isForDraft
          intake={intake.data}
          text={draft.entry ?? ''}
          onChange={(entry) => dispatch(draftChanged({ entry }))}
          onAdd={(routines) => edit(addPastedSteps(routines)) && navigation.goBack()}
        />
      </WithIntake>
    )
  );
}
