const MONDAY = 1;

// expo-localization reads only `weekInfo`, which Chrome has replaced, and counts it from Sunday.
export function firstWeekday() {
  try {
    const locale = new Intl.Locale(navigator.language);
    return ((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? MONDAY) % 7;
  } catch {
    // On Linux with no language set, a browser may report "C", which is not a locale.
    return MONDAY;
  }
}
