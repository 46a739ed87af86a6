import * as Linking from 'expo-linking';
import { API_URL, APP_SCHEME } from '../services/config';

export const linking = {
  prefixes: [Linking.createURL('/'), `${APP_SCHEME}://`, ...(API_URL ? [API_URL] : [])],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Today: 'today',
          Calendar: 'calendar/:date?',
          Routines: 'routines',
          Shelf: 'shelf',
          Settings: 'settings',
        },
      },
      RoutineDetail: 'routines/:routineId',
      RoutineEditor: 'edit/routine/:routineId?',
      StepEditor: 'edit/step/:stepId',
      Turns: 'edit/turns',
      ShareRoutine: 'routines/:routineId/share',
      ProductDetail: 'shelf/:productId',
      ProductEditor: 'edit/product/:productId?',
      SharePreview: 's/:shareId',
      Cycle: 'settings/cycle',
      Links: 'settings/links',
      NewPassword: 'settings/password',
      SetAside: 'settings/set-aside',
      RecentlyDeleted: 'settings/deleted',
      Paywall: 'premium',
    },
  },
};

export const shareIdIn = (url) => url?.match(/\/s\/([^/?#]+)/)?.[1];

/** Where signing in leads: to Today, with the Share Preview above it if a link brought the person. */
export const stateAfterSignIn = (shareId) => ({
  routes: [{ name: 'Tabs' }, ...(shareId ? [{ name: 'SharePreview', params: { shareId } }] : [])],
});
