// The keys of device format 1. Each held a bucket of records, `{ [record key]: record }`.
import { nameOf } from '@selfcare/records';
import { upgradeDraft, upgradeRecords } from '@selfcare/upgrade';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import { CHECKPOINT, DRAFTS, OUTBOX, prefixOf, recordRow } from './accountDisk.js';
import { DIRECTORY, directoryRow } from './directory.js';
import { rowOf, storedChange, storedObject, valueIn } from './rows.js';

const changesIn = (name, bucket) =>
  Object.values(storedObject(bucket)).map((record) =>
    storedChange({ type: name.split('/')[0], record }),
  );

/** What one of an account's keys holds: `synced` changes, `unsynced` ones, or `rows` to keep. */
function contentsOf(name, row) {
  // These said on which days a step was done, which its checks say too.
  if (name.startsWith('done/')) return {};
  if (name === CHECKPOINT) return { rows: row };
  const value = valueIn(row);
  if (name === DRAFTS) return { rows: rowOf(row.key, mapValues(value, upgradeDraft)) };
  if (name !== 'outbox') return { synced: changesIn(name, value) };
  // What the server had turned down is sent again: a newer server refuses every `version`.
  const pending = storedObject(JSON.parse(value.pending));
  return { unsynced: Object.entries(pending).flatMap((bucket) => changesIn(...bucket)) };
}

function accountRows(userId, oldRows) {
  const prefix = prefixOf(userId);
  const contents = oldRows.map((row) => {
    const name = row.key.slice(prefix.length);
    try {
      return contentsOf(name, row);
    } catch {
      // The outbox is read at every start, so there the app finds it and offers to save a copy.
      return { rows: { key: prefix + OUTBOX + name, value: row.value } };
    }
  });
  const all = (part) => contents.flatMap((each) => each[part] ?? []);
  const { synced, unsynced } = upgradeRecords(all('synced'), all('unsynced'));
  return [
    ...all('rows'),
    ...synced.map((change) => recordRow(userId, change)),
    ...unsynced.map((change) =>
      rowOf(prefix + OUTBOX + nameOf(change.type, change.record), { change, onlyIfKnown: false }),
    ),
  ];
}

function deviceRow(row) {
  try {
    return row.key === DIRECTORY ? directoryRow(valueIn(row).accounts) : row;
  } catch {
    return row;
  }
}

/** Format 1's keys and values as rows. One that is damaged is carried over as it is. */
export function rowsFromFormat1(oldRows) {
  const { '': ofDevice = [], ...byUser } = groupBy(oldRows, ({ key }) => key.split('/')[1] ?? '');
  return [
    ...ofDevice.map(deviceRow),
    ...Object.entries(byUser).flatMap((account) => accountRows(...account)),
  ];
}
