import { byListOrder } from '@selfcare/planner';
import { useSelector } from 'react-redux';
import { useDialog } from '../../hooks/useDialog';
import { selectRoutines } from '../../store/selectors/records';
import { Chip } from '../fields/Chips';

const ALL = 'All routines';

/** Chooses the one `routine` that the Calendar shows, if there are several. */
export function RoutineFilter({ routine, onChange }) {
  const ask = useDialog();
  const routines = useSelector(selectRoutines);
  if (routines.length < 2) return null;

  async function choose() {
    const each = [...routines]
      .sort(byListOrder)
      .map(({ id, name, category }) => ({ id, label: name, category }));
    const chosen = await ask({
      title: 'Show in the Calendar',
      options: [{ id: null, label: ALL, icon: 'apps-outline' }, ...each],
    });
    if (chosen) onChange(chosen.id);
  }

  const label = routine?.name ?? ALL;
  return (
    <Chip
      icon="funnel-outline"
      label={label}
      aria-label={`Showing ${label}`}
      style={{ flexShrink: 1 }}
      onPress={choose}
    />
  );
}
