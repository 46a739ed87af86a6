import { Pressable, StyleSheet } from 'react-native';
import { opacity } from '../../../styles';

/** Reports a press, and is dimmed while it is held. */
export const PressTarget = ({ style, 'aria-pressed': isChosen, ...props }) => (
  <Pressable
    // React Native ignores aria-pressed; "selected" is what a phone says of such a button.
    aria-selected={isChosen}
    {...props}
    style={({ pressed }) => [style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({ pressed: { opacity: opacity.pressed } });
