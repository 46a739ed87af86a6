export const space = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { sm: 8, md: 12, card: 18, hero: 28, tabBar: 16, round: 999 };

export const stroke = { thin: 1, thick: 2, ring: 12 };

export const size = {
  touch: 44,
  control: 48,
  stepRow: 52,
  addButton: 56,
  tabBar: 60,
  column: 560,
  logo: 88,
  disc: 40,
  smallDisc: 28,
  checkbox: 28,
  switchWidth: 52,
  switchHeight: 32,
  gridCircle: 24,
  dayCircle: 34,
  cycleBar: 28,
  marker: 16,
  swatch: 10,
  dot: 5,
  progress: 4,
  numberInput: 64,
  textArea: 96,
  word: 104,
  shortLabel: 120,
  weekPanel: 180,
  timerRing: 232,
  revealMargin: 120,
};

export const iconSize = { tiny: 10, sm: 16, md: 20, lg: 26, hero: 40 };

export const motion = { transition: 220 };

export const opacity = { pressed: 0.6, disabled: 0.4, backdrop: 0.45 };
