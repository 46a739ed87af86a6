import { useDispatch } from 'react-redux';
import { useNotice } from '../../hooks/useNotice';
import { restartDraft } from '../../store/edits/openDraft';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

/** Says that the editor shows earlier, unsaved changes. `isStored` offers the saved routine instead. */
export function LeftDraftNotice({ isStored }) {
  const dispatch = useDispatch();
  const notify = useNotice();
  return (
    <Card gap="xs">
      <Text>You left these changes without saving them.</Text>
      {isStored && (
        <Button
          label="Go back to the saved routine"
          tone="plain"
          onPress={() => notify('Discarded your changes', dispatch(restartDraft()))}
        />
      )}
    </Card>
  );
}
