import { Pressable, StyleSheet } from 'react-native';
import { opacity, space } from '../../../styles';

const DOUBLE_TAP_MS = 350;

let lastTap = {};

function isSecondTap({ pageX, pageY, timestamp } = {}) {
  const isNear = Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < space.xl;
  const isSoon = timestamp - lastTap.timestamp < DOUBLE_TAP_MS;
  lastTap = { pageX, pageY, timestamp };
  return isNear && isSoon;
}

/** Reports a press and whether it is the second of a double tap, and is dimmed while it is held. */
export const PressTarget = ({ style, 'aria-pressed': isChosen, onPress, ...props }) => (
  <Pressable
    // React Native ignores aria-pressed; "selected" is what a phone says of such a button.
    aria-selected={isChosen}
    {...props}
    onPress={(event) => onPress(isSecondTap(event?.nativeEvent))}
    style={({ pressed }) => [style, pressed && styles.pressed]}
  />
);

/** An area that takes a single tap, and that neither the keyboard nor a screen reader stops at. */
export const Backdrop = ({ onPress, style }) => (
  <Pressable
    aria-hidden
    tabIndex={-1}
    onPress={(event) => isSecondTap(event.nativeEvent) || onPress()}
    style={style}
  />
);

const styles = StyleSheet.create({ pressed: { opacity: opacity.pressed } });
