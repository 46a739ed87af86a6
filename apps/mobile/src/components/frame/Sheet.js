import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { motion, opacity, radius, size, space, themed } from '../../../styles';
import { FormContext } from '../../hooks/forms/useFormScroll';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { focus } from '../../services/input/focus';
import { Button } from '../common/Button';
import { Backdrop } from '../common/PressTarget';
import { Text } from '../common/Text';

/** A panel that rises from the foot of the screen, with a way out at its end. */
export function Sheet({ isOpen, title, cancelLabel = 'Cancel', onClose, children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const screen = useContext(NavigationContext);
  useEffect(() => screen?.addListener('blur', onClose), [onClose, screen]);
  // The library takes 0 for "use the default".
  const timing = useReducedMotion() ? 1 : motion.transition;
  return (
    <Modal
      isVisible={isOpen}
      aria-label={title}
      onBackButtonPress={onClose}
      animationInTiming={timing}
      animationOutTiming={1}
      backdropTransitionInTiming={timing}
      backdropTransitionOutTiming={1}
      backdropOpacity={opacity.backdrop}
      customBackdrop={<Backdrop onPress={onClose} style={styles.backdrop} />}
      style={styles.modal}
    >
      {/* The library's own avoidKeyboard does nothing on Android. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, { marginTop: top + space.xl }]}
      >
        {/* With a new title it is a new question, which is read from its top. */}
        <ScrollView
          key={title}
          keyboardShouldPersistTaps="handled"
          style={styles.sheet}
          contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}
        >
          <Text variant="title" level={2} centered {...focus.notTabStop}>
            {title}
          </Text>
          <FormContext value={null}>{children}</FormContext>
          <Button label={cancelLabel} tone="plain" onPress={onClose} />
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themed((colors) => ({
  modal: { margin: 0 },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
  },
  content: { padding: space.xl, gap: space.md },
}));
