import {
  changeCycleSettings,
  eraseCycleData,
  logPeriod,
} from '../../apps/mobile/src/store/edits/cycle.js';
import { deleteProduct, saveProduct } from '../../apps/mobile/src/store/edits/products.js';
import { deleteRoutine } from '../../apps/mobile/src/store/edits/routines.js';
import { selectCycleSettings } from '../../apps/mobile/src/store/selectors/plan.js';
import {
  selectProducts,
  selectRecord,
  selectRoutines,
  selectSteps,
} from '../../apps/mobile/src/store/selectors/records.js';
import {
  addRoutine,
  editRoutine,
  editStep,
  openDay,
  removeStep,
} from '../../apps/mobile/tests/store/support/person.js';
import { toggleDone } from '../../apps/mobile/src/store/edits/completions.js';

// Before every simulated device's today, even one whose clock is a year behind.
const DATES = ['2026-01-05', '2026-01-20'];

/** What tells one write of a record from another: no two edits use the same text or id. */
export const valueOf = (record) =>
  record && `${record.title ?? record.name ?? record.id}${record.deletedAt ? ', deleted' : ''}`;

export const openDays = (device) => Promise.all(DATES.map((date) => openDay(device, date)));

/**
 * Makes one random edit. Returns the records that it meant to write, as `{ name, seen, value }`.
 * Cycle edits return none, so only their convergence is checked.
 */
export function randomEdit(device, random) {
  const text = random.id().slice(0, 13);
  const routine = random.pick(device.select(selectRoutines));
  const step = routine && random.pick(device.select(selectSteps, routine.id));
  const product = random.pick(device.select(selectProducts));
  const date = random.pick(DATES);

  const write = (type, id, seen, value) => ({ name: `${type}/${id}`, seen: valueOf(seen), value });
  const rename = (type, seen) => [write(type, seen.id, seen, text)];
  const remove = (type, seen) => [write(type, seen.id, seen, `${valueOf(seen)}, deleted`)];

  function newRoutine() {
    const { id, stepIds } = addRoutine(device, [text], { name: text });
    return [write('routine', id, undefined, text), write('step', stepIds[0], undefined, text)];
  }
  function renameRoutine() {
    editRoutine(device, routine.id, { name: text });
    return rename('routine', routine);
  }
  function renameStep() {
    editStep(device, step.id, { title: text });
    return rename('step', step);
  }
  function removeSomething() {
    const kind = random.pick(['routine', 'step', 'product']);
    if (kind === 'product' && product) {
      device.dispatch(deleteProduct(product.id));
      return remove('product', product);
    }
    if (kind === 'step') removeStep(device, step.id);
    else device.dispatch(deleteRoutine(routine.id));
    return kind === 'step' ? remove('step', step) : remove('routine', routine);
  }
  function editProduct() {
    const id = product?.id ?? random.id();
    device.dispatch(saveProduct({ id, name: text, category: 'other', status: 'using' }));
    return [write('product', id, product, text)];
  }
  function tag() {
    editStep(device, step.id, { title: text, productIds: product ? [product.id] : [] });
    return rename('step', step);
  }
  function toggle() {
    const shown = () => device.select(selectRecord, 'completion', { stepId: step.id, date });
    const seen = shown();
    device.dispatch(toggleDone({ stepId: step.id, routineId: routine.id, date }));
    return [write('completion', `${step.id}/${date}`, seen, valueOf(shown()))];
  }
  function editCycle() {
    const settings = changeCycleSettings({ enabled: true, cycleLength: random.between(21, 40) });
    const choices = [settings, logPeriod(date), logPeriod(date), eraseCycleData()];
    device.dispatch(device.select(selectCycleSettings) ? random.pick(choices) : settings);
    return [];
  }

  if (!step || random.chance(0.03)) return newRoutine();
  if (random.chance(0.05)) return removeSomething();
  return random.pick([renameRoutine, renameStep, editProduct, tag, toggle, toggle, editCycle])();
}
