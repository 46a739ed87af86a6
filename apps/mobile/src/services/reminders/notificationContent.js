// A notification carries its reminder as JSON text, which both systems hand back unchanged.
import { isAnswer } from './reminderButtons';

export const contentOf = (reminder) => ({
  title: reminder.title,
  body: reminder.body,
  sound: true,
  ...(reminder.buttons && { categoryIdentifier: reminder.buttons }),
  data: { reminder: JSON.stringify(reminder) },
});

/** Null for a notification of an earlier release. */
export function reminderIn({ content }) {
  // Android gives a background task the data as text.
  const data = content.data ?? JSON.parse(content.dataString ?? '{}');
  return JSON.parse(data.reminder ?? 'null');
}

/** A tap on Done or Snooze as the store takes it, or null for anything else. */
export function answerIn({ actionIdentifier: action, notification }) {
  const reminder = isAnswer(action) && reminderIn(notification.request);
  return reminder ? { action, reminder, shownAt: notification.date, at: Date.now() } : null;
}
