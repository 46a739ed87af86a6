import { listen } from '../listen';

const lastControls = new WeakMap();

function headingOf(screen) {
  const heading = [...screen.querySelectorAll('h1')].find(
    (each) => !each.closest('[aria-hidden=true]'),
  );
  heading?.setAttribute('tabindex', -1);
  return heading;
}

export const focus = {
  /** Goes back to the control that the screen was left by, or to its heading. Returns a stop. */
  enter(screen) {
    const control = lastControls.get(screen);
    (control?.isConnected ? control : headingOf(screen))?.focus({ preventScroll: true });
    // Not a field: that would open the on-screen keyboard.
    return listen(screen, ['focusin'], ({ target }) =>
      lastControls.set(screen, target.closest('[data-pressable]')),
    );
  },

  bringIntoView: (view) => view.scrollIntoView({ block: 'nearest' }),

  /** Props for a group in which arrow keys choose. In a grid of `columns` they only move. */
  arrowKeys: ({ columns } = {}) => ({
    onKeyDown(event) {
      const row = columns ?? 1;
      const by = { ArrowLeft: -1, ArrowRight: 1, ArrowUp: -row, ArrowDown: row }[event.key];
      if (!by || event.altKey || event.metaKey) return;
      event.preventDefault();
      const controls = [...event.currentTarget.querySelectorAll('[data-pressable]')];
      const index = controls.indexOf(event.target) + by;
      if (columns) return controls[index]?.focus();
      const next = controls.at(index % controls.length);
      next.focus();
      if (next.ariaChecked !== 'true') next.click();
    },
  }),

  /** Props for a control that answers to these keys itself. */
  keys: (names, onKey) => ({
    onKeyDown(event) {
      if (!names.includes(event.key) || event.altKey || event.metaKey) return;
      event.preventDefault();
      const control = event.currentTarget;
      onKey(event.key);
      requestAnimationFrame(() => focus.bringIntoView(control));
    },
  }),

  notTabStop: { tabIndex: -1 },
};
