import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import { CrashBoundary } from '../components/frame/CrashBoundary';
import { pageStyles } from '../components/frame/Page';
import { Unhurried } from '../components/frame/Unhurried';

/** Around each tab: a crash stays inside it. */
export function TabScene({ children }) {
  const isFocused = useIsFocused();
  return (
    <View style={[pageStyles.fill, !isFocused && styles.behind]}>
      <Unhurried lags={!isFocused}>
        <CrashBoundary>{children}</CrashBoundary>
      </Unhurried>
    </View>
  );
}

const styles = StyleSheet.create({
  // In a browser the navigator only covers the other tabs, so the Tab key would still reach them.
  // `visibility` hides them. `contentVisibility`, where a browser has it, only saves restyling them.
  behind: Platform.select({
    web: { visibility: 'hidden', contentVisibility: 'hidden' },
    default: {},
  }),
});
