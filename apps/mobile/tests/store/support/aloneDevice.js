import { resolve } from 'node:path';
import { MessageChannel, receiveMessageOnPort, Worker } from 'node:worker_threads';
import { ApiError, createClient } from '@selfcare/client';
import { signIn } from '../../../src/store/session.js';
import { ADA, createDevice } from './device.js';

export const OFFLINE = new ApiError({ status: 0, code: 'offline', message: "You're offline" });

/** Noon UTC on a day of March 2027, whose first is a Monday. */
export const marchNoon = (day) => Date.UTC(2027, 2, day, 12);

const PATIENCE_MS = 30_000;

// The real server runs in a thread, and a call blocks until it has answered. So its replies take no
// time, which lets a test use fake timers, and React Native's Jest never has to load its code.
const { port1: toServer, port2: port } = new MessageChannel();
const hasAnswered = new Int32Array(new SharedArrayBuffer(4));
const thread = new Worker(resolve('apps/mobile/tests/store/support/serverThread.js'), {
  workerData: { port, hasAnswered },
  transferList: [port],
});
afterAll(() => thread.terminate());

function askServer(question) {
  Atomics.store(hasAnswered, 0, 0);
  toServer.postMessage(question);
  // In a loop: the wake-up call for the answer before this one can come late.
  while (Atomics.load(hasAnswered, 0) === 0) {
    if (Atomics.wait(hasAnswered, 0, 0, PATIENCE_MS) === 'timed-out') {
      throw new Error("The server's thread gave no answer.");
    }
  }
  return receiveMessageOnPort(toServer).message;
}

function clientOf(now, getToken) {
  async function adapter(config) {
    const { method, url, headers, data: payload } = config;
    const request = { method, url, headers: { ...headers.toJSON() }, payload };
    return { ...askServer({ now: now(), request }), config };
  }
  return createClient({ adapter, getToken });
}

/**
 * A device that signed up on 1 March, alone on a real server. A test can spy on its `api`. `goTo`
 * sets the time, unless `now` is given.
 */
export async function aloneDevice({ now: givenNow, newId } = {}) {
  let time = marchNoon(1);
  const now = givenNow ?? (() => time);
  askServer({ now: now() });
  let token;
  const api = clientOf(now, () => token);
  function createApi(session) {
    token = session.token ?? token;
    return api;
  }
  const device = createDevice({ now, newId, createApi });
  await device.dispatch(signIn('register', ADA));
  return Object.assign(device, {
    api,
    goTo: (when) => (time = typeof when === 'number' ? marchNoon(when) : Date.parse(when)),
  });
}
