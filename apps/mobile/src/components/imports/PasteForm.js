import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { size } from '../../../styles';
import { LONGEST_PASTE, rowsIn } from '../../forms/routine/pastedRoutines';
import { usePastedRoutines } from '../../hooks/imports/usePastedRoutines';
import { plural } from '../../text/words';
import { Button } from '../common/Button';
import { Field } from '../fields/Field';
import { Screen } from '../frame/Screen';
import { Hint } from '../common/Text';
import { Input } from '../fields/TextField';
import { questionsIn, RoutineReview } from './RoutineReview';

const EXAMPLE =
  'AM: cleanser → vitamin C → SPF\nPM:\n1. Cleansing balm\n2. Retinol every other night';
const TOO_LONG = `This is longer than ${LONGEST_PASTE.toLocaleString('en')} characters. Paste it in parts.`;

/** Text, and its review. `onAdd` gets the reviewed routines once no step is unsure. */
export function PasteForm({ intake, text, isForDraft, onChange, onAdd }) {
  const review = usePastedRoutines(intake, text, { isForDraft });
  const [failedAdds, setFailedAdds] = useState(0);
  const { routines } = review;
  const newSteps = rowsIn(routines).filter(({ isThere }) => !isThere).length;
  const areAllNew = !isForDraft && routines.every(({ joins }) => !joins);
  const what = areAllNew ? plural(routines.length, 'routine') : plural(newSteps, 'step');

  function add() {
    if (questionsIn(routines).length > 0) setFailedAdds(failedAdds + 1);
    else if (review.isCurrent) onAdd(routines, what);
  }

  return (
    <Screen
      title={isForDraft ? 'Paste steps' : 'Paste a routine'}
      failedSaves={failedAdds}
      footer={
        newSteps > 0 ? (
          <Button label={`Add ${what}`} once onPress={add} />
        ) : (
          routines.length > 0 && <Hint centered>You have all of this already.</Hint>
        )
      }
    >
      <Field
        error={text.length > LONGEST_PASTE && TOO_LONG}
        hint={
          !text &&
          'From a note, a post or a handout. It is read on this device, and nothing is saved until you add it.'
        }
      >
        <Input
          label="Your routine"
          placeholder={EXAMPLE}
          multiline
          autoFocus={!text}
          autoCorrect={false}
          value={text}
          onChange={onChange}
          style={styles.text}
        />
      </Field>
      <RoutineReview review={review} failedAdds={failedAdds} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: size.textArea * 1.5, maxHeight: size.textArea * 2, textAlignVertical: 'top' },
});
