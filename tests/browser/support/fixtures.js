import { test as base, expect } from '@playwright/test';
import { buildServer } from '@selfcare/api';
import { createClient } from '@selfcare/client';
import { WEB_FOLDER } from '../../../scripts/lib/paths.js';
import { PASSWORD, screensOf } from './screens.js';

export const EMAIL = 'ana@example.com';
const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB', timezoneId: 'UTC' };

/** The real server and any number of browsers, which share one clock that a test can move. */
async function createWorld(browser, serverOptions, start) {
  let offset = Date.parse(start) - Date.now();
  const now = () => Date.now() + offset;
  const codes = new Map();
  const mailer = {
    sendCode: async ({ email, code }) => codes.set(email, code),
    sendEmailChanged: async () => {},
  };
  const server = await buildServer({ now, mailer, ...serverOptions });
  const baseURL = await server.listen({ host: '127.0.0.1', port: 0 });
  const contexts = [];
  const pageErrors = [];

  const world = {
    codeFor: (email) => codes.get(email),
    now,

    async travelTo(instant) {
      offset = Date.parse(instant) - Date.now();
      for (const context of contexts) await context.clock.setSystemTime(now());
    },

    /** A browser profile on Welcome. `before(context)` runs before its first page loads. */
    async openBrowser({ path = '/', before, ...options } = {}) {
      const context = await browser.newContext({
        ...PHONE,
        baseURL,
        serviceWorkers: 'block',
        // A sliding sheet can hold still for two frames, and then leave from under a click.
        reducedMotion: 'reduce',
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (error) => pageErrors.push(error.error().stack));
      await context.clock.setSystemTime(now());
      await before?.(context);
      const app = screensOf(await context.newPage());
      await app.page.goto(path);
      return app;
    },

    /** A new account, as its API client, with `stored(type)` for its records on the server. */
    async createAccount({ email = EMAIL, subscribed, changes = [] } = {}) {
      let token = null;
      const api = createClient({ baseUrl: baseURL, getToken: () => token });
      ({ token } = await api.register({ email, password: PASSWORD, displayName: 'Ana' }));
      const stamp = () => new Date(now()).toISOString();
      if (subscribed)
        await api.submitReceipt({ store: 'local', planId: 'yearly', purchasedAt: stamp() });
      const stamped = changes.map(({ type, record }) => ({
        type,
        record: { updatedAt: stamp(), ...record },
      }));
      expect((await api.sync({ cursor: null, changes: stamped })).rejected).toEqual([]);
      return { ...api, stored: async (type) => (await api.exportAccount()).records[type] };
    },

    /** The API client of another device that has signed in to an account. */
    async clientOf(email) {
      const clientWith = (token) => createClient({ baseUrl: baseURL, getToken: () => token });
      return clientWith((await clientWith(null).login({ email, password: PASSWORD })).token);
    },

    /** A browser on Today, signed in to a new account. */
    async signedIn({ subscribed, changes, ...options } = {}) {
      const account = await world.createAccount({ subscribed, changes });
      const app = await world.openBrowser(options);
      await app.signIn(EMAIL);
      await expect(
        app.page.getByRole('checkbox').or(app.text('Nothing planned today')).first(),
      ).toBeVisible();
      return Object.assign(app, { account });
    },

    async close() {
      for (const context of contexts) await context.close();
      await server.close();
      expect(pageErrors).toEqual([]);
    },
  };
  return world;
}

export const test = base.extend({
  webFolder: WEB_FOLDER,
  database: undefined,
  start: '2027-03-01T09:00:00Z',
  async world({ browser, webFolder, database, start }, provide) {
    const world = await createWorld(browser, { webFolder, database }, start);
    await provide(world);
    await world.close();
  },
});

export { expect };
