import { EXPORT_FORMAT, RECORD_TYPES } from '@selfcare/records';
import { purchasesOf } from '../db/purchases.js';
import { pushTokensOf } from '../db/pushTokens.js';
import { readStamps, readType } from '../db/recordBatches.js';
import { readShares } from '../db/shares.js';
import { startDownload } from '../services/download.js';
import { accountView, iso } from './views.js';

const shareView = (share) => ({
  id: share.id,
  routineId: share.routine_id,
  snapshot: JSON.parse(share.snapshot),
  createdAt: iso(share.created_at),
  revokedAt: iso(share.revoked_at),
});

const purchaseView = (purchase) => ({
  productId: purchase.product_id,
  purchasedAt: iso(purchase.purchased_at),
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
  // A record is stored as JSON, so it only needs `userId` before its last brace.
  const recordText = ({ body }) => `${body.slice(0, -1)},"userId":"${userId}"}`;
  yield `{"success":true,"data":${JSON.stringify(summary).slice(0, -1)},"shares":[`;
  yield* itemsText(readShares(db, userId), (share) => JSON.stringify(shareView(share)));
  yield '],"records":{';
  for (const [index, type] of RECORD_TYPES.entries()) {
    yield `${index > 0 ? ',' : ''}"${type}":[`;
    yield* itemsText(readType(db, userId, type), recordText);
    yield ']';
  }
  yield '},"stamps":{';
  yield* itemsText(readStamps(db, userId), ({ name, stamps }) => `"${name}":${stamps}`);
  yield '}}}';
}

export async function exportAccount(request, reply) {
  const { server, user } = request;
  const { db } = server;
  const summary = {
    format: EXPORT_FORMAT,
    exportedAt: iso(server.now()),
    ...accountView(request, user),
    purchases: (await purchasesOf(db, user.id)).map(purchaseView),
    pushTokens: await pushTokensOf(db, user.id).select('token', 'platform'),
  };
  reply.type('application/json; charset=utf-8');
  return startDownload(request, exportText(db, user.id, summary));
}
