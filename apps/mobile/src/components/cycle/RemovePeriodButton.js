import { useUndoableEdit } from '../../hooks/useEdit';
import { changePeriods } from '../../store/edits/cycle';
import { Button } from '../common/Button';

export function RemovePeriodButton({ start, onRemoved }) {
  const editWithUndo = useUndoableEdit();

  function remove() {
    editWithUndo(changePeriods({ remove: start }), 'Period removed');
    onRemoved();
  }

  return <Button label="Remove this period" tone="danger" onPress={remove} />;
}
