import { Platform } from 'react-native';

/** The web app is served by its API; a phone is told the address when it is bundled. */
export const API_URL =
  Platform.OS === 'web' ? '' : process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');

export const EXPORT_FILE_NAME = 'self-care-export.json';

export const APP_SCHEME = 'selfcare';
