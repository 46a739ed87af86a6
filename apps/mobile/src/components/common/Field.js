import { createContext, useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { radius, size, space, stroke, themed, type } from '../../../styles';
import { Stack } from './Stack';
import { Hint, Text } from './Text';

/** A form's way to bring a message into view. It is a new function after each refused save. */
export const RevealContext = createContext(null);

export function ErrorText({ children }) {
  const reveal = useContext(RevealContext);
  const view = useRef(null);
  useEffect(() => reveal?.(view.current), [reveal]);
  // On a phone the alert role alone announces nothing.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return (
    <View ref={view} collapsable={false}>
      <Text role="alert" variant="label" tone="error">
        {children}
      </Text>
    </View>
  );
}

/** A label above a control, and its hint or error below. The control names itself. */
export function Field({ label, hint, error, children, ...props }) {
  return (
    <Stack gap="sm" {...props}>
      {label && <Text variant="strong">{label}</Text>}
      {children}
      {error ? <ErrorText>{error}</ErrorText> : hint && <Hint>{hint}</Hint>}
    </Stack>
  );
}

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
