import { View } from 'react-native';
import { ownColors, radius, size, space, stroke, themed } from '../../../styles';
import { countdown } from '../../text/timers';
import { Stack } from '../common/Stack';
import { Hint, Text } from '../common/Text';

const HALF_CIRCLE = 180;
// Two neighbouring borders make half a ring, which lies this far from upright.
const SLANT = 45;

/** One side of the ring: a half ring, rotated into view by up to 180 degrees. */
function Side({ side, degrees }) {
  const styles = useStyles();
  const angle = Math.min(HALF_CIRCLE, Math.max(0, degrees)) + (side === 'left' ? HALF_CIRCLE : 0);
  return (
    <View style={[styles.side, { [side]: 0 }]}>
      <View style={[styles.arc, { [side]: 0, transform: [{ rotate: `${angle + SLANT}deg` }] }]} />
    </View>
  );
}

/** The seconds that are `left` of a `total`, in a ring that empties. */
export function TimerRing({ left, total, caption }) {
  const styles = useStyles();
  const degrees = (left / total) * 2 * HALF_CIRCLE;
  return (
    <View style={styles.ring}>
      <Side side="right" degrees={degrees} />
      <Side side="left" degrees={degrees - HALF_CIRCLE} />
      <Stack gap="none" style={styles.face}>
        <Text role="timer" variant="countdown" maxFontSizeMultiplier={1} centered>
          {countdown(left)}
        </Text>
        <Hint centered numberOfLines={2}>
          {caption}
        </Hint>
      </Stack>
    </View>
  );
}

const circle = { width: size.timerRing, height: size.timerRing, borderRadius: radius.round };

const useStyles = themed((colors) => ({
  ring: { ...circle, alignSelf: 'center', padding: stroke.ring, backgroundColor: colors.tint },
  side: { position: 'absolute', top: 0, width: '50%', height: size.timerRing, overflow: 'hidden' },
  arc: {
    ...circle,
    ...ownColors,
    position: 'absolute',
    borderWidth: stroke.ring,
    borderTopColor: colors.clear,
    borderRightColor: colors.clear,
    borderBottomColor: colors.accentGradient[1],
    borderLeftColor: colors.accentGradient[1],
  },
  face: {
    flex: 1,
    justifyContent: 'center',
    padding: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));
