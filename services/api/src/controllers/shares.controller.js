import { blueprintOf, fields, isLive } from '@selfcare/records';
import { schemaProblems } from '@selfcare/validation/server';
import { findLiveSteps, findRecord } from '../db/records.js';
import { withSessionLocked } from '../db/sessions.js';
import {
  findLiveShare,
  insertShare,
  listLiveShares,
  revokeShares,
  sharesOf,
} from '../db/shares.js';
import { notFound, Refusal } from '../errors.js';
import { entitlementView, iso } from './views.js';

const SHARE_ID = fields.uuid('id');

const unavailable = () => notFound('This routine is no longer available.');

const linkTo = ({ server, protocol, host }, id) =>
  `${server.publicUrl ?? `${protocol}://${host}`}/s/${id}`;

function shareIdIn({ params }) {
  const id = params.id.toLowerCase();
  if (schemaProblems(SHARE_ID, id).length > 0) throw unavailable();
  return id;
}

function dateIn(timeZone, instant) {
  try {
    // Swedish dates are YYYY-MM-DD.
    return new Date(instant).toLocaleDateString('sv', { timeZone });
  } catch {
    // A device may know a newer zone than this server does.
    return dateIn('UTC', instant);
  }
}

export async function createShare(request) {
  const { server, user } = request;
  const { routineId } = request.body;
  if (entitlementView(request, user).status === 'expired') {
    throw new Refusal(402, 'subscription_required', 'Sharing needs a subscription.');
  }
  // Under the lock, so that a deletion that syncs at the same moment cannot miss this link.
  const id = await withSessionLocked(server.db, request.session, async (trx) => {
    const routine = await findRecord(trx, user.id, 'routine', { id: routineId });
    if (!isLive(routine)) throw notFound('This routine is deleted, or has not synced yet.');
    const snapshot = blueprintOf(routine, await findLiveSteps(trx, user.id, routineId));
    const sharedOn = dateIn(user.timezone, server.now());
    return insertShare(trx, { userId: user.id, routineId, snapshot, sharedOn }, server.now());
  });
  return { id, url: linkTo(request, id) };
}

export async function listShares(request) {
  const shares = await listLiveShares(request.server.db, request.user.id);
  return {
    shares: shares.map((share) => ({
      id: share.id,
      url: linkTo(request, share.id),
      routineId: share.routine_id,
      routineName: JSON.parse(share.routine_name),
      createdAt: iso(share.created_at),
    })),
  };
}

export async function getShare(request) {
  const id = shareIdIn(request);
  const share = await findLiveShare(request.server.db, id);
  if (!share) throw unavailable();
  return {
    id,
    senderName: share.display_name,
    sharedOn: share.shared_on,
    snapshot: JSON.parse(share.snapshot),
  };
}

export async function revokeShare(request) {
  const { server, user } = request;
  const id = shareIdIn(request);
  if (!(await sharesOf(server.db, user.id).where({ id }).first('id'))) throw unavailable();
  await revokeShares(server.db, user.id, server.now(), { id });
  return {};
}
