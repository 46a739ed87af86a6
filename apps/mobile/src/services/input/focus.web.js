import { listen } from '../listen';

const CONTROL = '[data-pressable]';
const HEADING = 'h1, h2';
const LAYER = '[role=main], [role=dialog]';

// For each screen and sheet: its last focused `control`, and the `spot` where that stood.
const places = new WeakMap();

const ancestorsOf = (node) => (node ? [node, ...ancestorsOf(node.parentElement)] : []);

function remember(target) {
  const layer = target.closest(LAYER);
  if (!layer) return;
  // Not a field: going back to one would open the on-screen keyboard.
  const control = target.closest(CONTROL);
  // The browser moves a range to the gap that a removed element leaves.
  const spot = places.get(layer)?.spot ?? new Range();
  spot.selectNode(control ?? target);
  spot.collapse(true);
  places.set(layer, { control, spot });
}

/** The last control, then the controls and headings around it from near to far, or the title. */
function* candidatesIn(layer) {
  const { control, spot } = places.get(layer) ?? {};
  if (control) {
    yield control;
    for (const area of ancestorsOf(spot.startContainer).filter((each) => layer.contains(each))) {
      const stops = [...area.querySelectorAll(`${CONTROL}, ${HEADING}`)];
      yield* stops.filter((each) => spot.comparePoint(each, 0) >= 0);
      yield* stops.reverse();
    }
  }
  yield* layer.querySelectorAll(HEADING);
}

/** Whether anything took the focus: what is hidden, disabled or gone does not. */
function focusIn(layer) {
  for (const candidate of candidatesIn(layer)) {
    if (candidate.matches(HEADING)) candidate.tabIndex = -1;
    candidate.focus({ preventScroll: true });
    if (document.activeElement === candidate) return true;
  }
  return false;
}

function recover(observer) {
  const { activeElement, body } = document;
  if (activeElement !== body && !activeElement.disabled) return;
  // A screen whose code is still on its way has nothing to focus yet.
  if (![body, ...document.querySelectorAll(LAYER)].findLast(focusIn))
    observer.observe(body, { childList: true, subtree: true });
}

export const focus = {
  /** When the focused control goes, the nearest one takes the focus. Returns a stop. */
  keep() {
    // A frame later, since a screen or a sheet that opens or closes may place the focus itself.
    const observer = new MutationObserver(() => requestAnimationFrame(() => recover(observer)));
    const stop = listen(document, ['focusin'], ({ target }) => {
      remember(target);
      observer.disconnect();
      for (const node of ancestorsOf(target))
        observer.observe(node, { childList: true, attributeFilter: ['disabled'] });
    });
    return () => {
      stop();
      observer.disconnect();
    };
  },

  /** Goes back to the control that the screen was left by, or to its heading. */
  enter(screen) {
    focusIn(screen);
  },

  bringIntoView: (view) => view.scrollIntoView({ block: 'nearest' }),

  /** Props for a group in which arrow keys choose. In a grid of `columns` they only move. */
  arrowKeys: ({ columns } = {}) => ({
    onKeyDown(event) {
      const row = columns ?? 1;
      const by = { ArrowLeft: -1, ArrowRight: 1, ArrowUp: -row, ArrowDown: row }[event.key];
      if (!by || event.altKey || event.metaKey) return;
      event.preventDefault();
      const controls = [...event.currentTarget.querySelectorAll(CONTROL)];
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
