import { useContext, useEffect, useImperativeHandle, useRef } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';
import { FieldContext, useInputStyles } from './Field';

// What the browser has for 30 February or half a date. The form's rules then name the field.
const UNREADABLE = 'unreadable';

/** The browser's input for a `date` (YYYY-MM-DD) or a `time` (HH:mm). */
export function PickerInput({ mode, label, value, max = '2999-12-31', error, onChange }) {
  const input = useInputStyles();
  const { remarkId, inputRef } = useContext(FieldContext);
  const element = useRef(null);
  useImperativeHandle(inputRef, () => element.current, []);

  // Not a controlled input: that would wipe what has been typed so far.
  useEffect(() => {
    const shown = value ?? '';
    const { current } = element;
    if (value !== UNREADABLE && (current.value !== shown || current.validity.badInput))
      current.value = shown;
  }, [value]);

  function report({ target, type }) {
    const entered = target.validity.badInput ? UNREADABLE : target.value || null;
    const isHalfTyped = entered === UNREADABLE || (mode === 'date' && entered?.startsWith('0'));
    if (entered !== (value ?? null) && (type === 'blur' || !isHalfTyped)) onChange(entered);
  }

  return (
    <BrowserInput
      ref={element}
      type={mode}
      max={mode === 'date' ? max : undefined}
      aria-label={label}
      aria-describedby={remarkId}
      aria-invalid={Boolean(error)}
      onChange={report}
      onBlur={report}
      style={[
        input.box,
        input.text,
        { width: '100%', boxSizing: 'border-box', borderStyle: 'solid' },
        error && input.invalid,
      ]}
    />
  );
}

const BrowserInput = (props) => createElement('input', props);
