import { space } from '../../../styles';

const DOUBLE_TAP_MS = 350;

let lastTap = {};

/** Whether this press is the second half of a double tap. */
export function isSecondTap(event) {
  const { pageX, pageY, timestamp } = event?.nativeEvent ?? {};
  const isNear = Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < space.xl;
  const isSoon = timestamp - lastTap.timestamp < DOUBLE_TAP_MS;
  lastTap = { pageX, pageY, timestamp };
  return isNear && isSoon;
}

/** React Native ignores aria-pressed; "selected" is what a phone says of such a button. */
export const platformProps = (props) => ({ 'aria-selected': props['aria-pressed'] });

export const neverFocused = { tabIndex: -1 };
