import { createScratchDatabase } from './databases.js';
import { deviceOn, signUp } from './people.js';
import { START } from './records.js';
import { createStandIn } from './standIn.js';

/** Gives each test of a `describe` its own server, database and clock. */
export function useApi({ postgresUrl } = {}, options = {}) {
  let time;
  let standIn;
  let database;

  const api = {
    advance(ms) {
      time += ms;
    },

    /** Closes the server, runs `whileDown` and starts another on the same database. */
    async restart(whileDown) {
      await standIn.close();
      await whileDown();
      await start();
    },

    adapter: (config) => standIn.adapter(config),
    device: (token) => deviceOn({ adapter: api.adapter }, token),
    signUp: (fields) => signUp({ adapter: api.adapter }, fields),

    /** A client on a network address of its own. */
    deviceAt: (remoteAddress, { token, deviceKey } = {}) =>
      deviceOn(
        { adapter: (config) => api.adapter({ ...config, remoteAddress }), deviceKey },
        token,
      ),

    async codeSentTo(email, asker = api.device()) {
      await asker.requestCode({ email });
      return standIn.codeFor(email);
    },

    async signInByCode(email) {
      const reply = await api.device().verifyCode({ email, code: await api.codeSentTo(email) });
      return Object.assign(api.device(reply.token), reply);
    },

    /** Every row of every table, as `{ [table]: rows }`. */
    async dump() {
      const { db } = api.server;
      const names = await (postgresUrl
        ? db('pg_tables').where({ schemaname: 'public' }).pluck('tablename')
        : db('sqlite_master').where({ type: 'table' }).pluck('name'));
      const own = names.filter((name) => !/^(knex|sqlite)_/.test(name));
      return Object.fromEntries(await Promise.all(own.map(async (name) => [name, await db(name)])));
    },
  };

  async function start() {
    standIn = await createStandIn({ database: database.location, now: () => time, ...options });
    Object.assign(api, {
      server: standIn.server,
      toldOfChange: standIn.toldOfChange,
      location: database.location,
    });
  }

  beforeEach(async () => {
    time = START;
    database = await createScratchDatabase(postgresUrl);
    await start();
  });
  afterEach(async () => {
    await standIn.close();
    await database.remove();
  });
  return api;
}
