import mapValues from 'lodash/mapValues';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../styles';

/** A column with even gaps. `grow` takes the room that is left in a Row. */
export function Stack({ gap = 'md', grow, style, ...props }) {
  return <View {...props} style={[gaps[gap], grow && styles.grow, style]} />;
}

export function Row({ wrap, style, ...props }) {
  return <Stack {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

const gaps = StyleSheet.create(mapValues({ none: 0, ...space }, (gap) => ({ gap })));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
});
