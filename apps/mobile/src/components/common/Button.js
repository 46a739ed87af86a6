import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, size, space, stroke, themed, useColors } from '../../../styles';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const TEXT_TONE = {
  primary: 'onAccent',
  outline: 'accentText',
  plain: 'accentText',
  danger: 'error',
};

function AccentFill({ style }) {
  return (
    <Gradient across colors={useColors().accentGradient} style={[StyleSheet.absoluteFill, style]} />
  );
}

/** `tone` is primary, outline, plain or danger. */
export function Button({ label, icon, tone = 'primary', busy, grow, onPress, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tappable
      label={icon && label}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[styles.button, styles[tone], grow && styles.grow]}
      {...props}
    >
      {tone === 'primary' && <AccentFill style={styles.fill} />}
      {busy && <ActivityIndicator aria-hidden color={colors[TEXT_TONE[tone]]} />}
      {icon && !busy && <Icon name={icon} tone={TEXT_TONE[tone]} />}
      <Text variant="button" tone={TEXT_TONE[tone]} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

export function IconButton({ icon, tone = 'muted', scale, ...props }) {
  const styles = useStyles();
  return (
    <Tappable style={styles.icon} {...props}>
      <Icon name={icon} tone={tone} scale={scale} />
    </Tappable>
  );
}

/** The round +. It floats over a tab, unless it is `inline`. */
export function AddButton({ inline, ...props }) {
  const styles = useStyles();
  return (
    <Tappable style={[styles.add, !inline && styles.floating]} {...props}>
      <AccentFill style={styles.round} />
      <Icon name="add" tone="onAccent" scale="lg" />
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  primary: { backgroundColor: colors.accent },
  outline: { borderWidth: stroke.thick, borderColor: colors.accentText },
  danger: { borderWidth: stroke.thick, borderColor: colors.error },
  plain: { minHeight: size.touch, paddingHorizontal: space.sm },
  grow: { flexGrow: 1, flexBasis: size.shortLabel, minWidth: 'auto' },
  fill: { borderRadius: radius.md },
  label: { flexShrink: 1 },
  icon: { width: size.touch, alignItems: 'center' },
  round: { borderRadius: radius.round },
  add: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  floating: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: size.addButton,
    height: size.addButton,
    boxShadow: colors.highShadow,
  },
}));
