import { Readable } from 'node:stream';
import { EXPORT_FORMAT, RECORD_TYPES } from '@selfcare/records';
import { pushTokensOf } from '../db/pushTokens.js';
import { toOwnedChange } from '../db/recordRows.js';
import { readStamps, readType } from '../db/records.js';
import { sharesOf } from '../db/shares.js';
import { accountView, iso } from './views.js';

const shareView = (share) => ({
  id: share.id,
  routineId: share.routine_id,
  snapshot: JSON.parse(share.snapshot),
  createdAt: iso(share.created_at),
  revokedAt: iso(share.revoked_at),
});

/** The items of a JSON list or object, with commas between them, from pages of rows. */
async function* itemsText(pages, toText) {
  let separator = '';
  for await (const rows of pages) {
    yield separator + rows.map(toText).join(',');
    separator = ',';
  }
}

/** The reply's JSON, envelope included, in pieces: years of history never sit in memory whole. */
async function* exportText(db, userId, summary) {
  const recordText = (row) => JSON.stringify(toOwnedChange(row, userId).record);
  yield `{"success":true,"data":${JSON.stringify(summary).slice(0, -1)},"records":{`;
  for (const [index, type] of RECORD_TYPES.entries()) {
    yield `${index > 0 ? ',' : ''}"${type}":[`;
    yield* itemsText(readType(db, userId, type), recordText);
    yield ']';
  }
  yield '},"stamps":{';
  yield* itemsText(readStamps(db, userId), ({ name, stamps }) => `"${name}":${stamps}`);
  yield '}}}';
}

export async function exportAccount({ server, user }, reply) {
  const { db } = server;
  const summary = {
    format: EXPORT_FORMAT,
    exportedAt: iso(server.now()),
    ...accountView(server, user),
    shares: (await sharesOf(db, user.id).orderBy('created_at')).map(shareView),
    pushTokens: await pushTokensOf(db, user.id).select('token', 'platform'),
  };
  reply.type('application/json; charset=utf-8');
  return Readable.from(exportText(db, user.id, summary), { objectMode: false });
}
