import { StyleSheet } from 'react-native';
import { opacity, size } from '../../../styles';
import { PressTarget } from './PressTarget';

/** Anything that can be tapped: at least a thumb high, with a role, a name and a state. */
export function Tappable({ role = 'button', label, checked, disabled, style, onPress, ...props }) {
  return (
    <PressTarget
      role={role}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.base, style, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: size.touch, justifyContent: 'center' },
  disabled: { opacity: opacity.disabled },
});
