import { Fold } from '../common/ListRow';
import { SwitchRow } from '../fields/Switch';

/** The rarer options of a schedule, folded. `children` are those of its kind, and `example` names one. */
export function MoreOptions({ schedule, example, hasError, startsOpen, onChange, children }) {
  const stays = Boolean(schedule.staysUntilDone);
  const summary = stays
    ? 'It stays until done'
    : `Such as ${example ?? 'keeping it until it is done'}`;
  return (
    <Fold inCard title="More options" summary={summary} {...{ hasError, startsOpen }}>
      {children}
      <SwitchRow
        label="Stays until done"
        description="After its day, it waits on Today until you do it or skip it"
        value={stays}
        onChange={(staysUntilDone) => onChange({ ...schedule, staysUntilDone })}
      />
    </Fold>
  );
}
