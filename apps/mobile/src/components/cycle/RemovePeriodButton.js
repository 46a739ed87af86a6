import { useEdit } from '../../hooks/useEdit';
import { useNotice } from '../../hooks/useNotice';
import { changePeriods } from '../../store/edits/cycle';
import { Button } from '../common/Button';

export function RemovePeriodButton({ start, onRemoved }) {
  const edit = useEdit();
  const notify = useNotice();

  function remove() {
    const removal = edit(changePeriods({ remove: start }));
    if (removal) notify('Period removed', removal.result);
    onRemoved();
  }

  return <Button label="Remove this period" tone="danger" onPress={remove} />;
}
