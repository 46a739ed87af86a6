import { StyleSheet, View } from 'react-native';
import { ownColors, radius, size, space, stroke, themed } from '../../../styles';
import { Row, Stack } from '../common/Stack';
import { Tappable } from '../common/Tappable';
import { Hint, Text } from '../common/Text';

function Track({ isOn }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.knob, isOn && styles.knobOn]} />
    </View>
  );
}

export function Switch({ label, value, onChange }) {
  return (
    <Tappable
      role="switch"
      label={label}
      checked={value}
      onPress={() => onChange(!value)}
      style={fixed.alone}
    >
      <Track isOn={value} />
    </Tappable>
  );
}

/** A switch whose whole labelled row can be tapped. */
export function SwitchRow({ label, description, value, onChange }) {
  return (
    <Tappable role="switch" label={label} checked={value} onPress={() => onChange(!value)}>
      <Row>
        <Stack gap="hair" grow>
          <Text variant="strong">{label}</Text>
          {description ? <Hint>{description}</Hint> : null}
        </Stack>
        <Track isOn={value} />
      </Row>
    </Tappable>
  );
}

const fixed = StyleSheet.create({ alone: { width: size.switchWidth } });

const useStyles = themed((colors) => ({
  track: {
    ...ownColors,
    width: size.switchWidth,
    height: size.switchHeight,
    padding: space.xs,
    borderRadius: radius.round,
    borderWidth: stroke.thick,
    borderColor: colors.outline,
    alignItems: 'flex-start',
  },
  trackOn: {
    padding: 0,
    backgroundColor: colors.accent,
    borderColor: colors.accent,
    alignItems: 'flex-end',
  },
  knob: {
    height: '100%',
    aspectRatio: 1,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  knobOn: { backgroundColor: colors.knob, boxShadow: colors.lowShadow },
}));
