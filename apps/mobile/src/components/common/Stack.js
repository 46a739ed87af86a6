import { StyleSheet, View } from 'react-native';
import { space } from '../../../styles';

/** A column with even gaps. `grow` takes the room that is left in a Row. */
export function Stack({ gap = 'md', grow, style, ...props }) {
  return <View {...props} style={[gaps[gap], grow && styles.grow, style]} />;
}

export function Row({ wrap, style, ...props }) {
  return <Stack {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries({ none: 0, ...space }).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
});
