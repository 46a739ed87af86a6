import { ScrollView } from 'react-native';
import { radius, size, space, stroke, themed } from '../../../styles';
import { focus } from '../../services/input/focus';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';

export function Chip({ label, detail, icon, checked, style, ...props }) {
  const styles = useStyles();
  return (
    <Tappable checked={checked} style={[styles.chip, checked && styles.chosen, style]} {...props}>
      <Row gap="xs" style={styles.content}>
        {icon && <Icon name={icon} scale="sm" />}
        <Text variant="label" centered style={styles.label}>
          {label}
        </Text>
      </Row>
      {detail && (
        <Text variant="caption" tone="muted" centered>
          {detail}
        </Text>
      )}
    </Tappable>
  );
}

const toggled = (values, value) =>
  values.includes(value) ? values.filter((each) => each !== value) : [...values, value];

/**
 * Chips to choose one `value` from or, with `multiple`, a list. `layout` is `pairs` (equal halves),
 * `fill` (each line filled) or `natural`.
 */
export function Choice({ label, options, value, onChange, multiple, layout = 'fill' }) {
  const styles = useStyles();
  return (
    <Row
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      {...(!multiple && focus.arrowKeys())}
      gap="sm"
      wrap
      style={styles.group}
    >
      {options.map(({ value: own, ...shown }) => (
        <Chip
          key={String(own)}
          {...shown}
          role={multiple ? 'checkbox' : 'radio'}
          checked={multiple ? value.includes(own) : value === own}
          onPress={() => onChange(multiple ? toggled(value, own) : own)}
          style={styles[layout]}
        />
      ))}
    </Row>
  );
}

/** One line of chips that scrolls sideways, out to the edges of the screen. */
export function ChipStrip({ children }) {
  const styles = useStyles();
  return (
    <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.stripContent}>
      {children}
    </ScrollView>
  );
}

const useStyles = themed((colors) => ({
  group: { alignItems: 'stretch' },
  chip: {
    minWidth: size.touch,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: stroke.thick,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accentText, backgroundColor: colors.tint },
  content: { justifyContent: 'center' },
  label: { flexShrink: 1 },
  pairs: { flexGrow: 1, flexBasis: '40%', minWidth: 'auto' },
  fill: { flexGrow: 1 },
  strip: { marginHorizontal: -space.lg, flexGrow: 0 },
  stripContent: { paddingHorizontal: space.lg },
}));
