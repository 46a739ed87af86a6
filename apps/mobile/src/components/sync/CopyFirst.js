import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useTask } from '../../hooks/useTask';
import { saveExport } from '../../services/files/saveFile';
import { collectRescueCopy } from '../../store/device/rescue';
import { Button } from '../common/Button';
import { ErrorText } from '../fields/Field';

/** Offers to save all that the device has of an account, and only then an `action` that removes it. */
export function CopyFirst({ userId, label, action }) {
  const dispatch = useDispatch();
  const task = useTask();
  const [isSaved, setIsSaved] = useState(false);

  async function saveCopy() {
    await saveExport(JSON.stringify(await dispatch(collectRescueCopy(userId))));
    setIsSaved(true);
  }

  return (
    <>
      <Button
        label="Save a copy"
        tone={isSaved ? 'outline' : undefined}
        onPress={() => task.run(saveCopy)}
      />
      {isSaved && <Button label={label} onPress={() => task.run(action)} />}
      {task.error && <ErrorText>{task.error.message}</ErrorText>}
    </>
  );
}
