import { getCalendars } from 'expo-localization';

/** The phone's 24-hour switch, which Hermes's Intl ignores. */
export const hourCycle = () => (getCalendars()[0].uses24hourClock ? 'h23' : 'h12');
