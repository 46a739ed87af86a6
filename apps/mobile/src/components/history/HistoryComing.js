import { useSelector } from 'react-redux';
import { selectIsHistoryComing } from '../../store/history/reads';
import { HISTORY_COMING } from '../../text/history';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';

/** On a new device, says that what a screen shows of the past is not all of it yet. */
export function HistoryComing({ description = HISTORY_COMING }) {
  if (!useSelector(selectIsHistoryComing)) return null;
  return (
    <Card flush role="status">
      <ListRow icon="cloud-download-outline" title="Still fetching" description={description} />
    </Card>
  );
}
