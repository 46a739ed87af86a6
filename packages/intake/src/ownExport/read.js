import { changesInExport, EXPORT_FORMAT, mergeAll, nameOf, TYPES } from '@selfcare/records';
import { upgradeRecords } from '@selfcare/upgrade';
import { findProblems } from '@selfcare/validation/app';
import isPlainObject from 'lodash/isPlainObject.js';
import partition from 'lodash/partition.js';
import { Unreadable } from '../errors.js';
import { looksLikeJson, parseJson, textOf } from '../files/text.js';

const isInstant = (value) => typeof value === 'string' && !Number.isNaN(Date.parse(value));

const damaged = (what) =>
  new Unreadable(
    'damaged',
    `This export is damaged: ${what}. Export your data again, and choose the new file.`,
  );

function exportIn(file) {
  const text = textOf('export', file);
  const json = looksLikeJson(text) ? parseJson(text) : {};
  // The API's own reply has the export in an envelope.
  const data = json.data?.records ? json.data : json;
  if (!Number.isInteger(data.format) || data.format < 1 || !isPlainObject(data.records)) {
    throw new Unreadable(
      'wrong_file',
      'This is not an export of this app. Make one in Settings, with “Export my data”.',
    );
  }
  if (data.format > EXPORT_FORMAT) {
    throw new Unreadable(
      'newer_format',
      'A newer version of the app made this export. Update the app, and try again.',
    );
  }
  const broken = Object.entries(data.records).find(
    ([, list]) => !Array.isArray(list) || !list.every(isPlainObject),
  );
  if (broken) throw damaged(`“${broken[0].slice(0, 40)}” is not a list of records`);
  if (!isInstant(data.exportedAt)) throw damaged('it does not say when it was made');
  return data;
}

function changesIn({ format, records, stamps }) {
  try {
    const changes = changesInExport({ records, stamps: stamps ?? {} });
    return format === 1 ? upgradeRecords(changes).synced : changes;
  } catch {
    throw damaged('its records cannot be read');
  }
}

const hasValidStamps = ({ stamps }) =>
  !stamps || (isPlainObject(stamps) && '*' in stamps && Object.values(stamps).every(isInstant));

const isValid = (change) =>
  Object.hasOwn(TYPES, change.type) &&
  hasValidStamps(change) &&
  findProblems(change.type, change.record).length === 0;

/** An edit's value ends up in its record on past days, so it must be one that the field can have. */
function hasValidValue({ type, record: { of, key, field, value } }, byName) {
  if (type !== 'edit' || value === null) return true;
  const subject = byName.get(`${of}/${key}`)?.record;
  if (!subject || !TYPES[of].history?.includes(field)) return false;
  const alone = { ...subject, deletedAt: subject.updatedAt, [field]: value };
  return findProblems(of, alone).length === 0;
}

/**
 * Reads an export of this app, of any format up to this release's, as `{ exportedAt, changes }`.
 * `unreadable` counts the records that are invalid, or of a type from a later release.
 */
export function readExport(file) {
  const data = exportIn(file);
  const [valid, invalid] = partition(changesIn(data), isValid);
  const merged = mergeAll(new Map(), valid).updated;
  const byName = new Map(merged.map((change) => [nameOf(change.type, change.record), change]));
  const changes = merged.filter((change) => hasValidValue(change, byName));
  return {
    exportedAt: data.exportedAt,
    changes,
    unreadable: invalid.length + merged.length - changes.length,
  };
}
