import { Pressable, StyleSheet } from 'react-native';
import { opacity } from '../../../styles';
import { isSecondTap, neverFocused, platformProps } from '../../services/input/presses';

/** Reports a press and whether it is the second of a double tap, and is dimmed while it is held. */
export const PressTarget = ({ style, onPress, ...props }) => (
  <Pressable
    {...platformProps(props)}
    {...props}
    onPress={(event) => onPress(isSecondTap(event))}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
  />
);

/** An area that takes a single tap, and that neither the keyboard nor a screen reader stops at. */
export const Backdrop = ({ onPress, style }) => (
  <Pressable
    aria-hidden
    {...neverFocused}
    onPress={(event) => isSecondTap(event) || onPress()}
    style={style}
  />
);

const styles = StyleSheet.create({
  target: { userSelect: 'none' },
  pressed: { opacity: opacity.pressed },
});
