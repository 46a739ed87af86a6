import { StyleSheet, Text as NativeText } from 'react-native';
import { DISPLAY_GROWTH, type, useTones } from '../../../styles';

/** `level` makes it a heading. */
export function Text({ variant = 'body', tone = 'text', centered, level, style, ...props }) {
  const tones = useTones();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={variant === 'display' ? DISPLAY_GROWTH : undefined}
      {...props}
      style={[styles.wrapping, styles[variant], tones[tone], centered && styles.centered, style]}
    />
  );
}

export const Hint = (props) => <Text variant="small" tone="muted" {...props} />;

const styles = StyleSheet.create({
  ...type,
  // Without it, a browser lets one long word push its row off the screen.
  wrapping: { minWidth: 0 },
  centered: { textAlign: 'center' },
});
