import Ionicons from '@expo/vector-icons/Ionicons';
import mapValues from 'lodash/mapValues';
import { StyleSheet, Text, View } from 'react-native';
import { iconSize, radius, size, themed, useTones } from '../../../styles';

export const iconFont = Ionicons.font;

// The glyph as plain text: the library's own component is three deep and styles each icon anew.
export function Icon({ name, scale = 'md', tone = 'accentText', color }) {
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[glyphs[scale], useTones()[tone], color && { color }]}
    >
      {String.fromCodePoint(Ionicons.glyphMap[name])}
    </Text>
  );
}

/** `colors` is a `{ tint, ink }` of its own. */
export function IconDisc({ name, tone, colors, small }) {
  const styles = useStyles();
  return (
    <View style={[styles.disc, small && styles.small, colors && { backgroundColor: colors.tint }]}>
      <Icon name={name} tone={tone} color={colors?.ink} scale={small ? 'sm' : 'md'} />
    </View>
  );
}

const glyphs = StyleSheet.create(
  mapValues(iconSize, (fontSize) => ({ fontFamily: Ionicons.getFontFamily(), fontSize })),
);

const useStyles = themed((colors) => ({
  disc: {
    width: size.disc,
    height: size.disc,
    borderRadius: radius.round,
    backgroundColor: colors.tint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  small: { width: size.smallDisc, height: size.smallDisc },
}));
