import { ACCOUNT_LIMITS } from '../accountLimits.js';
import { keepNewest } from './keepNewest.js';

export const pushTokensOf = (db, userId) => db('push_tokens').where({ user_id: userId });

export async function savePushToken(db, userId, { token, platform }, now) {
  const others = pushTokensOf(db, userId).whereNot({ token });
  await keepNewest(others, ACCOUNT_LIMITS.pushTokens - 1, { key: 'token', time: 'saved_at' });
  await db('push_tokens')
    .insert({ user_id: userId, token, platform, saved_at: now })
    .onConflict(['user_id', 'token'])
    .merge();
}
