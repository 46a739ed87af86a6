import { Text as NativeText } from 'react-native';
import { themed, type } from '../../../styles';

const TONES = ['text', 'muted', 'accentText', 'onAccent', 'error', 'onInverse', 'accentOnInverse'];

/** `level` makes it a heading. */
export function Text({ variant = 'body', tone = 'text', centered, level, style, ...props }) {
  const styles = useStyles();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[styles.wrapping, styles[variant], styles[tone], centered && styles.centered, style]}
    />
  );
}

export const Hint = (props) => <Text variant="small" tone="muted" {...props} />;

const useStyles = themed((colors) => ({
  ...type,
  ...Object.fromEntries(TONES.map((tone) => [tone, { color: colors[tone] }])),
  // Without it, a browser lets one long word push its row off the screen.
  wrapping: { minWidth: 0 },
  centered: { textAlign: 'center' },
}));
