/** What the surroundings of the app need. On a phone that is nothing: see the web twin. */
export const host = {
  claim({ onHeld }) {
    onHeld();
  },
  onRestored: () => () => {},
  cacheApp() {},
  restartIfOutdated() {},
  protectStorage() {},
  ignoreClickAfterDrag() {},
  openInPhoneApp: null,
  warnBeforeClosing: () => () => {},
};
