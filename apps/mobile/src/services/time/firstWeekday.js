import { getCalendars } from 'expo-localization';

/** The day that starts the device's week; 0 is Sunday. */
export const firstWeekday = () => (getCalendars()[0].firstWeekday ?? 2) - 1;
