import { createContext, useContext, useEffect, useId, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { radius, size, space, stroke, themed, type } from '../../../styles';
import { FormContext } from '../../hooks/forms/useFormScroll';
import { focus } from '../../services/input/focus';
import { Stack } from '../common/Stack';
import { Hint, Text } from '../common/Text';

/** For the input in a Field: the `remarkId` of its hint or error, and the ref that its label taps. */
export const FieldContext = createContext({});

export function ErrorText({ id, children }) {
  const reveal = useContext(FormContext)?.reveal ?? focus.bringIntoView;
  const view = useRef(null);
  useEffect(() => {
    reveal(view.current);
  }, [reveal]);
  // On a phone the alert role alone announces nothing.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return (
    <View ref={view} collapsable={false}>
      <Text id={id} role="alert" variant="label" tone="error">
        {children}
      </Text>
    </View>
  );
}

/** A tap on it focuses the input of its Field. */
export function FieldLabel({ children }) {
  const { inputRef } = useContext(FieldContext);
  // Without a role, a phone would call it a link.
  return (
    <Text
      variant="strong"
      role="none"
      suppressHighlighting
      onPress={() => inputRef.current?.focus()}
      style={styles.label}
    >
      {children}
    </Text>
  );
}

/** A label above a control, and its hint or error below. The control names itself. */
export function Field({ label, hint, error, children, ...props }) {
  const id = useId();
  const inputRef = useRef(null);
  return (
    <Stack gap="sm" {...props}>
      <FieldContext value={{ remarkId: error || hint ? id : undefined, inputRef }}>
        {label && <FieldLabel>{label}</FieldLabel>}
        {children}
      </FieldContext>
      {error ? <ErrorText id={id}>{error}</ErrorText> : hint && <Hint id={id}>{hint}</Hint>}
    </Stack>
  );
}

const styles = StyleSheet.create({ label: { cursor: 'auto' } });

/** The box that text, date and time fields share. */
export const useInputStyles = themed((colors) => ({
  box: {
    minHeight: size.control,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: stroke.thin,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  text: { ...type.body, color: colors.text },
  invalid: { borderColor: colors.error },
}));
