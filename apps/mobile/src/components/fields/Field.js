import { createContext, useContext, useEffect, useId, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { radius, size, space, stroke, themed, type } from '../../../styles';
import { FormContext } from '../../hooks/forms/useFormScroll';
import { focus } from '../../services/input/focus';
import { Stack } from '../common/Stack';
import { Hint, Text } from '../common/Text';

/** The id of the hint or error under a control. */
export const RemarkContext = createContext(undefined);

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

/** A label above a control, and its hint or error below. The control names itself. */
export function Field({ label, hint, error, children, ...props }) {
  const id = useId();
  return (
    <Stack gap="sm" {...props}>
      {label && <Text variant="strong">{label}</Text>}
      <RemarkContext value={error || hint ? id : undefined}>{children}</RemarkContext>
      {error ? <ErrorText id={id}>{error}</ErrorText> : hint && <Hint id={id}>{hint}</Hint>}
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
