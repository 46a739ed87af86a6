import * as Linking from 'expo-linking';
import { API_URL, APP_SCHEME } from '../services/config';

const prefixes = [Linking.createURL('/'), `${APP_SCHEME}://`, ...(API_URL ? [API_URL] : [])];

const FOR_ANYONE = { SharePreview: 's/:shareId', Privacy: 'privacy' };

export const linking = {
  prefixes,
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
      Start: 'start/:routineId/:date/:slot',
      RoutineDetail: 'routines/:routineId',
      RoutineEditor: 'edit/routine/:routineId?',
      StepEditor: 'edit/step/:stepId',
      Turns: 'edit/turns',
      Ramp: 'edit/stages/:stepId?',
      PasteSteps: 'edit/paste',
      RoutineOrder: 'edit/order',
      Pause: 'pause/:routineId?',
      ShareRoutine: 'routines/:routineId/share',
      TagProducts: 'edit/tags/:routineId',
      StepHistory: 'history/:stepId',
      Notes: 'notes',
      Note: 'notes/:date',
      Report: 'report/:routineId?',
      ReplaceProduct: 'shelf/:productId/replace',
      ProductDetail: 'shelf/:productId',
      ProductEditor: 'edit/product/:productId?',
      Cycle: 'settings/cycle',
      Reminders: 'settings/reminders',
      Links: 'settings/links',
      Email: 'settings/email',
      NewPassword: 'settings/password',
      SetAside: 'settings/set-aside',
      RecentlyDeleted: 'settings/deleted',
      Imports: 'import',
      PasteRoutine: 'import/routine',
      ImportPeriods: 'import/periods',
      ImportShelf: 'import/products',
      ImportExport: 'import/export',
      Paywall: 'premium',
      ...FOR_ANYONE,
    },
  },
};

export const signedOutLinking = {
  prefixes,
  config: {
    initialRouteName: 'Welcome',
    screens: { Welcome: '', SignUpToAdd: 's/:shareId/add', ...FOR_ANYONE },
  },
};

/** Where signing out leads, whatever link once opened the app. */
export const STATE_AFTER_SIGN_OUT = { routes: [{ name: 'Welcome' }] };

/** Where signing in leads: to Today, with the Share Preview above it if a link brought the person. */
export const stateAfterSignIn = (shareId) => ({
  routes: [{ name: 'Tabs' }, ...(shareId ? [{ name: 'SharePreview', params: { shareId } }] : [])],
});
