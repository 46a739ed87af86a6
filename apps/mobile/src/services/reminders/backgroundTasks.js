// The two occasions on which a phone runs the app's code without showing the app.
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { answerIn } from './notificationContent';

const RENEWAL = 'renew-reminders';
const ANSWER = 'answer-reminder';
const RENEWAL_MINUTES = 60;
const { Success, Failed } = BackgroundTask.BackgroundTaskResult;

/** Must be called while the app's code first loads. `wake` gets the answer to a reminder, if any. */
export function whenWoken(wake) {
  TaskManager.defineTask(RENEWAL, () =>
    wake(null).then(
      () => Success,
      () => Failed,
    ),
  );
  TaskManager.defineTask(ANSWER, ({ data }) => wake(answerIn(data)));
}

/** False in Expo Go and on a simulator. */
export const canBeWoken = async () =>
  (await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Available &&
  TaskManager.isTaskRegisteredAsync(RENEWAL);

/** Reminders ring without this, so a refusal is left for `canBeWoken` to tell. */
export async function askToBeWoken() {
  const status = await BackgroundTask.getStatusAsync().catch(() => null);
  await Promise.allSettled([
    status === BackgroundTask.BackgroundTaskStatus.Available &&
      BackgroundTask.registerTaskAsync(RENEWAL, { minimumInterval: RENEWAL_MINUTES }),
    Platform.OS === 'android' && Notifications.registerTaskAsync(ANSWER),
  ]);
}
