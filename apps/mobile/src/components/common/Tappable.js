import { useId } from 'react';
import { StyleSheet } from 'react-native';
import { opacity, size } from '../../../styles';
import { PressTarget } from './PressTarget';

let lastPressed;

/**
 * Anything that can be tapped: at least a thumb high, with a role, a name and a state. The second
 * half of a double tap never reaches a control that has just appeared, nor one that is `once`.
 */
export function Tappable({
  role = 'button',
  label,
  checked,
  disabled,
  once,
  style,
  onPress,
  ...props
}) {
  const id = useId();

  function press(isSecondTap) {
    if (isSecondTap && (once || lastPressed !== id)) return;
    lastPressed = id;
    onPress();
  }

  return (
    <PressTarget
      role={role}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={press}
      style={[styles.base, style, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: size.touch, justifyContent: 'center' },
  disabled: { opacity: opacity.disabled },
});
