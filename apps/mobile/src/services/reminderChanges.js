import { Platform } from 'react-native';

const timePart = ({ at, timeZone }) => `${at}|${timeZone}|`;

export const identifierOf = (reminder) => `${timePart(reminder)}${reminder.title}|${reminder.body}`;

/**
 * What turns the phone's pending reminders into the wanted ones. `planned` lie ahead. `overdue` lie
 * behind and still have open steps: each is wanted only if the phone has not rung it yet.
 */
export function reminderChanges(pendingIds, { planned = [], overdue = [] }) {
  const delayed = overdue.filter((each) => pendingIds.some((id) => id.startsWith(timePart(each))));
  const wantedIds = [...delayed, ...planned].map(identifierOf);
  const isNew = (reminder) => !pendingIds.includes(identifierOf(reminder));
  return {
    toCancel: pendingIds.filter((id) => !wantedIds.includes(id)),
    toSchedule: [
      ...delayed.filter(isNew),
      // Android drops the alarms of an app that was stopped, and still lists them.
      ...(Platform.OS === 'android' ? planned : planned.filter(isNew)),
    ],
  };
}
