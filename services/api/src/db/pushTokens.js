export const pushTokensOf = (db, userId) => db('push_tokens').where({ user_id: userId });

export const savePushToken = (db, userId, { token, platform }) =>
  db('push_tokens')
    .insert({ user_id: userId, token, platform })
    .onConflict(['user_id', 'token'])
    .merge(['platform']);
