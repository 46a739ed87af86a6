import { Platform } from 'react-native';

/** The web app is served by its API; a phone is told the address when it is bundled. */
export const API_URL =
  Platform.OS === 'web' ? '' : process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');

/** The files that the app saves for a person. */
export const EXPORT_FILES = {
  json: { name: 'self-care-export.json', mimeType: 'application/json', UTI: 'public.json' },
  csv: {
    name: 'self-care-record.csv',
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  },
  pdf: { name: 'self-care-record.pdf', mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

export const APP_SCHEME = 'selfcare';
