import { Pressable, StyleSheet } from 'react-native';
import { opacity } from '../../../styles';

/** Reports a press, and is dimmed while it is held. */
export const PressTarget = ({ style, ...props }) => (
  <Pressable {...props} style={({ pressed }) => [style, pressed && styles.pressed]} />
);

const styles = StyleSheet.create({ pressed: { opacity: opacity.pressed } });
