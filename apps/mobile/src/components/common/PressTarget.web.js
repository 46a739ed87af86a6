import { StyleSheet, View } from 'react-native';

// Pressable follows hover, focus and press in React state, which makes a list slow to draw. Here
// the browser does it: index.html dims [data-pressable]:active.
const MARK = { pressable: '' };

// Only a real button turns these keys into a click by itself.
function clickOnKey(event) {
  if (event.key !== ' ' && event.key !== 'Enter') return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

export const PressTarget = ({ role, disabled, style, onPress, ...props }) => (
  <View
    role={role}
    aria-disabled={disabled}
    tabIndex={disabled ? -1 : 0}
    dataSet={MARK}
    onClick={disabled ? undefined : ({ detail }) => onPress(detail > 1)}
    onKeyDown={role === 'button' ? undefined : clickOnKey}
    {...props}
    style={[styles.target, style]}
  />
);

export const Backdrop = ({ onPress, style }) => (
  <View onClick={({ detail }) => detail > 1 || onPress()} style={style} />
);

const styles = StyleSheet.create({
  target: { cursor: 'pointer', touchAction: 'manipulation', userSelect: 'none' },
});
