import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { iconSize, radius, size, themed, useColors } from '../../../styles';

export const iconFont = Ionicons.font;

export function Icon({ name, scale = 'md', tone = 'accentText' }) {
  return <Ionicons aria-hidden name={name} size={iconSize[scale]} color={useColors()[tone]} />;
}

export function IconDisc({ name, tone, small }) {
  const styles = useStyles();
  return (
    <View style={[styles.disc, small && styles.small]}>
      <Icon name={name} tone={tone} scale={small ? 'sm' : 'md'} />
    </View>
  );
}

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
