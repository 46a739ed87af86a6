const BACKGROUND = { light: '#FFE3C3', dark: '#2D1B0E' };
const APP_ID = 'app.selfcareroutineplanner';

// With the API on https, its share links open the app as well: see docs/phones.md.
const apiUrl = new URL(process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost');
const linkHosts = apiUrl.protocol === 'https:' ? [apiUrl.hostname] : [];

export default {
  name: 'Self Care',
  slug: 'self-care-routine-planner',
  scheme: 'selfcare',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // Even an empty list adds an entitlement, which a free Apple account cannot sign.
    associatedDomains:
      linkHosts.length > 0 ? linkHosts.map((host) => `applinks:${host}`) : undefined,
  },
  android: {
    package: APP_ID,
    permissions: ['SCHEDULE_EXACT_ALARM'],
    // Expo's template asks for these, and the app uses none of them.
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BACKGROUND.light },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/s/' }],
    })),
  },
  web: { name: 'Self Care Routine Planner', output: 'single', favicon: './assets/icon.png' },
  plugins: [
    './plugins/withoutBackups.cjs',
    'expo-background-task',
    'expo-font',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'expo-sqlite',
    [
      'expo-notifications',
      { icon: './assets/notification.png', color: '#8A5200', enableRemoteNotifications: false },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 200,
        backgroundColor: BACKGROUND.light,
        dark: { backgroundColor: BACKGROUND.dark },
      },
    ],
  ],
};
