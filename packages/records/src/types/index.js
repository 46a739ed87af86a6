// A record type is one file, which says:
//
//   title, fields   Its name in messages, and the schema of each field.
//   limit           The most that an account may store, deleted ones included.
//   key             The fields that identify a record. With none, an account has one such record.
//   required        What a live record needs. A deleted one needs its key, and `alwaysRequired`.
//   problems        What is wrong with a record whose fields are each valid.
//   together        Fields that are only valid together, and so merge as one.
//   history         The fields whose earlier values are kept, for earlier days.
//   dayOf           The day that it is filed under. Such records load when a day needs them. With
//                   `bearsOnEarlierDays`, every day up to that one needs them.
//   owners          The routine and step that it is purged with. Unless it is a step, its key must
//                   start with the id of the nearer one.
//   tombstone       The fields that outlast its purge. With none, the whole record goes.
//   shared, copied  What a share takes of it, and what a duplicate takes besides.
//   isNotImported   It is about its own account, so the import of an export leaves it out.
import { addition } from './addition.js';
import { completion } from './completion.js';
import { cycleErasure } from './cycleErasure.js';
import { cycleSettings } from './cycleSettings.js';
import { dayNote } from './dayNote.js';
import { edit } from './edit.js';
import { importUndoing } from './importUndoing.js';
import { move } from './move.js';
import { period } from './period.js';
import { preferences } from './preferences.js';
import { product } from './product.js';
import { routine } from './routine.js';
import { step } from './step.js';
import { stepProduct } from './stepProduct.js';

/** In the order in which they are sent: an edit arrives before its routine, a step before its checks. */
export const TYPES = {
  cycleErasure,
  importUndoing,
  edit,
  routine,
  step,
  product,
  stepProduct,
  period,
  cycleSettings,
  preferences,
  move,
  completion,
  addition,
  dayNote,
};

export const RECORD_TYPES = Object.keys(TYPES);

/** The types that every screen may need, unlike those that are filed under a day. */
export const CURRENT_TYPES = RECORD_TYPES.filter((type) => !TYPES[type].dayOf);

export const dayOf = (type, record) => TYPES[type]?.dayOf?.(record);
