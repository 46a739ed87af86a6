/**
 * Of the reminders that are wanted, those that have yet to ring on a device that holds `heldKeys`.
 * One whose time has come is left out unless the device still holds it.
 */
export function stillToRing(heldKeys, planned, overdue) {
  const isHeld = ({ key }) => heldKeys.includes(key);
  return [
    ...overdue.filter(isHeld),
    ...planned.filter((reminder) => reminder.at > Date.now() || isHeld(reminder)),
  ];
}
