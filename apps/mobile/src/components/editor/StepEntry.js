import { LINE_BREAK } from '@selfcare/records';
import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { FormContext } from '../../hooks/forms/useFormScroll';
import { IconButton } from '../common/Button';
import { Field } from '../fields/Field';
import { Input } from '../fields/TextField';

const lineCount = (text) => text.split(LINE_BREAK).length;

/** The field for new steps. `entry` has its `text` and `error`, `change(text)` and `add(text)`. */
export function StepEntry({ entry, stepCount }) {
  const { raise } = useContext(FormContext);
  const input = useRef(null);
  // Each added step pushes it down.
  const stayInView = useEffectEvent(() => input.current.isFocused() && raise(input.current));
  useEffect(() => void stayInView(), [entry.text, stepCount]);

  return (
    <Field
      error={entry.error}
      hint={
        stepCount > 0
          ? 'Tap a step for its own schedule, note and products.'
          : 'Press return after each step, or paste a list.'
      }
    >
      {/* Multiline, because a single line would join a pasted list. Return adds the step. */}
      <Input
        ref={input}
        label="Add a step"
        placeholder="Add a step"
        multiline
        value={entry.text}
        error={entry.error}
        onChange={(text) =>
          lineCount(text) > lineCount(entry.text) ? entry.add(text) : entry.change(text)
        }
        end={
          <IconButton
            icon="add-circle"
            scale="lg"
            tone="accentText"
            label="Add this step"
            onPress={() => entry.add(entry.text)}
          />
        }
      />
    </Field>
  );
}
