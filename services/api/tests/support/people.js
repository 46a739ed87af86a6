import { randomUUID } from 'node:crypto';
import { createClient } from '@selfcare/client';
import { LIMITS, nameOf } from '@selfcare/records';
import sortBy from 'lodash/sortBy.js';
import { unowned } from './records.js';

export const PASSWORD = 'correct horse battery';

export const newEmail = () => `${randomUUID()}@example.com`;

/** The app's client with a token and a cursor of its own. `transport` has `adapter` or `baseUrl`. */
export function deviceOn(transport, token = null) {
  const client = createClient({ ...transport, getToken: () => token });
  const device = {
    ...client,
    token,
    cursor: null,

    async push(...changes) {
      const reply = await client.sync({ cursor: device.cursor, changes });
      device.cursor = reply.cursor;
      return reply;
    },

    async upload(changes) {
      for (let start = 0; start < changes.length; start += LIMITS.changesPerSync) {
        const { rejected } = await device.push(
          ...changes.slice(start, start + LIMITS.changesPerSync),
        );
        expect(rejected).toEqual([]);
      }
    },

    /** Resolves to every reply up to the last page. */
    async pullPages() {
      const pages = [await device.push()];
      while (pages.at(-1).hasMore) pages.push(await device.push());
      return pages;
    },

    pull: async () => unowned((await device.pullPages()).flatMap(({ changes }) => changes)),

    /** A device of the same session that has not synced yet. */
    another: () => deviceOn(transport, token),

    everything: () => device.another().pull(),
  };
  return device;
}

export async function signUp(transport, fields) {
  const account = { email: newEmail(), password: PASSWORD, ...fields };
  const { token, user } = await deviceOn(transport).register(account);
  return Object.assign(deviceOn(transport, token), { user, email: user.email });
}

export const expectRefusal = (call, status, code) =>
  expect(call).rejects.toMatchObject({ status, code });

export function expectSameChanges(actual, expected) {
  const sorted = (changes) =>
    sortBy(changes, [({ type, record }) => nameOf(type, record), 'record.updatedAt']);
  expect(sorted(actual)).toEqual(sorted(expected));
}

export const otherThan = (code) => (code === '000000' ? '000001' : '000000');
