import * as Haptics from 'expo-haptics';

// Not every device can vibrate, and a check must not depend on it.
export const lightTap = () =>
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => {});
