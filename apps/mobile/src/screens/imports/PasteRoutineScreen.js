import { PasteForm } from '../../components/imports/PasteForm';
import { WithIntake } from '../../components/imports/WithIntake';
import { useUndoableEdit } from '../../hooks/useEdit';
import { useGate } from '../../hooks/account/useGate';
import { useKeptState } from '../../hooks/forms/useKeptState';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useLoaded } from '../../hooks/useTask';
import { loadIntake } from '../../store/imports/loadIntake';
import { addPastedRoutines } from '../../store/imports/routines';

export function PasteRoutineScreen() {
  const intake = useLoaded(loadIntake);
  const gate = useGate();
  const edit = useUndoableEdit();
  const [text, setText] = useKeptState('pasted', '');
  const leave = useLeaveGuard(text.trim() !== '');

  function add(routines, what) {
    if (edit(addPastedRoutines(routines), `Added ${what}`, { isForNextScreen: true })) leave();
  }

  return (
    <WithIntake title="Paste a routine" intake={intake}>
      <PasteForm
        intake={intake.data}
        text={text}
        onChange={setText}
        onAdd={(routines, what) => gate(() => add(routines, what))}
      />
    </WithIntake>
  );
}
