const SNOOZE = { action: 'snooze', title: 'Snooze' };

/** By a reminder's `buttons`, what its notification offers. */
export const BUTTONS = {
  done: [{ action: 'done', title: 'Done' }, SNOOZE],
  open: [{ action: 'open', title: 'Open' }, SNOOZE],
};

/** Whether an action is for the store to carry out. Any other opens the app. */
export const isAnswer = (action) => ['done', 'snooze'].includes(action);
