import { useDispatch } from 'react-redux';
import { useNotice } from '../../hooks/useNotice';
import { useTask } from '../../hooks/useTask';
import { saveExport } from '../../services/files/saveFile';
import { collectExport } from '../../store/exportData';
import { ListRow } from '../common/ListRow';

export function ExportRow() {
  const dispatch = useDispatch();
  const notify = useNotice();
  const task = useTask();

  async function exportAll() {
    try {
      const { data, failure } = await dispatch(collectExport());
      await saveExport(JSON.stringify(data));
      const cause = failure?.code === 'offline' ? "You're offline" : 'The server had a problem';
      if (failure) notify(`${cause}, so the file has only what is on this device.`);
    } catch (error) {
      notify(`The export failed. ${error.message}`);
    }
  }

  return (
    <ListRow
      icon="download-outline"
      title="Export my data"
      description={task.isBusy ? 'Collecting it…' : 'Everything, as a JSON file'}
      endIcon={null}
      onPress={() => task.run(exportAll)}
    />
  );
}
