import { ApiError } from '@selfcare/client';
import { changeProblems } from '@selfcare/validation/server';
import { signIn } from '../../../src/store/session.js';
import { createDevice } from './device.js';

export const OFFLINE = new ApiError({ status: 0, code: 'offline', message: "You're offline" });

/** Noon UTC on a day of March 2027, whose first is a Monday. */
export const marchNoon = (day) => Date.UTC(2027, 2, day, 12);

/** Canned replies for one device alone: it takes each valid change, and has none to give. */
function cannedApi(now) {
  const iso = () => new Date(now()).toISOString();
  const account = {
    user: { id: 'ada', email: 'ada@example.com', timezone: 'UTC', trialStartedAt: iso() },
    entitlement: { status: 'trial', productId: null },
  };
  return {
    login: async () => ({ token: 'secret', ...account, serverTime: iso() }),
    getAccount: async () => account,
    savePushToken: async () => {},
    logout: async () => {},
    async sync({ changes }) {
      const problems = changes.flatMap(changeProblems);
      if (problems.length > 0) throw new Error(JSON.stringify(problems));
      const page = { cursor: 'cursor', changes: [], hasMore: false, remaining: 0 };
      return { ...page, rejected: [], currentComplete: true, serverTime: iso() };
    },
  };
}

/** A device that signed in on 1 March. `goTo` sets the time, unless `now` is given. */
export async function aloneDevice({ now: givenNow, newId } = {}) {
  let time = marchNoon(1);
  const now = givenNow ?? (() => time);
  const api = cannedApi(now);
  const device = createDevice({ now, newId, createApi: () => api });
  await device.dispatch(signIn('login', {}));
  return Object.assign(device, {
    api,
    goTo: (when) => (time = typeof when === 'number' ? marchNoon(when) : Date.parse(when)),
  });
}
