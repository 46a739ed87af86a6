// The changes that make a record, or edit it, at the instant `at`. With a `firstDay`, they include
// the `edit` records that keep the days before it as they were.
import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';
import { THE_START } from './history.js';
import { recordKey, routineIdOf } from './identity.js';
import { groupOf } from './merge.js';
import { stamped, stampOf, stampsOf } from './stamps.js';
import { TYPES } from './types/index.js';

const isUnset = (value) => value == null || value === false || value.length === 0;

/** The fields of `edited` that differ from `original`. Absent, null, false and empty are alike. */
export const changedFields = (original, edited) =>
  pickBy(edited, (value, field) =>
    isUnset(value) ? !isUnset(original[field]) : !isEqual(original[field], value),
  );

function editOf(change, field, firstDay) {
  const { type, record } = change;
  const editedAt = stampOf(change, [field]);
  return {
    type: 'edit',
    record: {
      of: type,
      key: recordKey(type, record),
      field,
      value: record[field] ?? null,
      editedAt,
      updatedAt: editedAt,
      ...pickBy({ firstDay, routineId: routineIdOf(type, record) }),
    },
  };
}

export function changesToCreate(type, record, { at, firstDay }) {
  const created = { type, record: { ...record, updatedAt: at } };
  return firstDay ? [editOf(created, 'deletedAt', firstDay), created] : [created];
}

export function changesToEdit(held, values, { at, firstDay }) {
  const { type } = held;
  const fields = Object.keys(values);
  const stamps = { ...stampsOf(held) };
  for (const field of fields.flatMap((each) => groupOf(type, each))) stamps[field] = at;
  const edited = stamped(type, { ...held.record, ...values }, stamps);

  const withPast = firstDay ? fields.filter((field) => TYPES[type].history?.includes(field)) : [];
  return [
    // The old value, for earlier days. If it has an edit already, this one has the same key and adds nothing.
    ...(firstDay > THE_START ? withPast.map((field) => editOf(held, field)) : []),
    ...withPast.map((field) => editOf(edited, field, firstDay)),
    edited,
  ];
}

/** Gives another first day to the edit that added a record. */
export function changesToBackdate(held, { at, firstDay }) {
  const { type, record } = editOf(held, 'deletedAt', firstDay);
  return record.value ? [] : [{ type, record: { ...record, updatedAt: at } }];
}
