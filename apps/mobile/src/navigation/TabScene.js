import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import { CrashBoundary } from '../components/common/CrashBoundary';

export function TabScene({ children }) {
  return (
    <View style={[styles.scene, !useIsFocused() && styles.behind]}>
      <CrashBoundary>{children}</CrashBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // Out of the keyboard's reach, like display: none, but its layout is kept for the way back.
  behind: Platform.select({ web: { contentVisibility: 'hidden' }, default: {} }),
});
