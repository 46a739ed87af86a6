import { Platform, Pressable, StyleSheet } from 'react-native';
import { opacity, size } from '../../../styles';

// react-native-web presses on the space bar only for buttons.
const pressOnSpace = (onPress) => (event) => {
  if (event.key !== ' ') return;
  event.preventDefault();
  if (!event.repeat) onPress();
};

/** Anything that can be tapped: at least a thumb high, dimmed while pressed, with a role. */
export function Tappable({ role = 'button', label, checked, disabled, style, onPress, ...props }) {
  const needsSpace = Platform.OS === 'web' && role !== 'button' && !disabled;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      onKeyDown={needsSpace ? pressOnSpace(onPress) : undefined}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: size.touch, justifyContent: 'center' },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
