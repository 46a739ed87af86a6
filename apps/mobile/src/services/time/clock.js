export const clock = {
  now: () => Date.now(),
  timeZone() {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    // A system without a zone of its own runs on UTC, but Intl refuses the name that it gives it.
    return !timeZone || timeZone === 'Etc/Unknown' ? 'UTC' : timeZone;
  },
};
