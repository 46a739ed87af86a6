/** On a phone the system moves the focus: see the web twin. */
export const focus = {
  keep() {},
  enter() {},
  bringIntoView() {},
  arrowKeys: () => null,
  keys: () => null,
  notTabStop: null,
};
