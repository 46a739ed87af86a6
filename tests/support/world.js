import { createStandIn } from '@selfcare/api/stand-in';
import { createClient } from '@selfcare/client';
import { changesInExport } from '@selfcare/records';
import { signIn } from '../../apps/mobile/src/store/session.js';
import { ADA, createDevice } from '../../apps/mobile/tests/store/support/device.js';
import { byName } from './deviceRecords.js';

export { ADA };
export const BEA = { email: 'bea@example.com', password: 'another long password' };

const BACKED_UP = ['users', 'sessions', 'records', 'sync_marks'];

/** `{ 'type/key': record }` of an export, without the server's `userId`. */
export const recordsIn = (exported) => byName(changesInExport(exported));

/** The real server in this process, and devices with the real store, all on one clock. */
export async function createWorld(serverOptions, start = '2027-03-01T12:00Z') {
  const now = () => world.time;
  const world = {
    time: Date.parse(start),
    goTo: (date) => (world.time = Date.parse(`${date}T12:00Z`)),
    wait: (minutes) => (world.time += minutes * 60_000),

    /** A signed-out device. Its `requests` lists what it sent. */
    device({ adapter = world.api.adapter, newId } = {}) {
      const requests = [];
      function send(config) {
        requests.push(config);
        return adapter(config);
      }
      const createApi = ({ token, ...options }) =>
        createClient({ adapter: send, getToken: () => token, ...options });
      return Object.assign(createDevice({ now, createApi, newId }), { requests });
    },

    async signedIn(method, person = ADA) {
      const device = world.device();
      await device.dispatch(signIn(method, person));
      return device;
    },

    /** What the server holds for the account that a device is signed in to. */
    serverRecords: async (device) => recordsIn(await world.clientOf(device).exportAccount()),

    clientOf: ({ keychain }) =>
      createClient({ adapter: world.api.adapter, getToken: () => keychain.token }),

    /** Resolves to the function that restores the database to what it is now. */
    async backUp() {
      const { db } = world.api.server;
      const copies = await Promise.all(BACKED_UP.map((table) => db(table).select()));
      return () =>
        db.transaction(async (trx) => {
          await trx('users').delete();
          for (const [i, table] of BACKED_UP.entries())
            await trx.batchInsert(table, copies[i], 200);
        });
    },
  };
  world.api = await createStandIn({ now, ...serverOptions });
  return world;
}
