import { View } from 'react-native';
import { radius, size, themed } from '../../../styles';
import { Stack } from '../common/Stack';
import { Hint } from '../common/Text';

export function ImportProgress({ label, part }) {
  const styles = useStyles();
  const percent = Math.round(100 * part);
  return (
    <Stack gap="xs">
      <Hint centered>{label}</Hint>
      <View role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  track: { borderRadius: radius.round, backgroundColor: colors.hairline, overflow: 'hidden' },
  done: { height: size.progress * 2, backgroundColor: colors.accent },
}));
