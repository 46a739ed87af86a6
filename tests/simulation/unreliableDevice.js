import { setImmediate as nextTurn } from 'node:timers/promises';
import { startApp } from '../../apps/mobile/src/store/session.js';
import { isWrite } from '../../apps/mobile/tests/store/support/memoryStorage.js';

const never = () => new Promise(() => {});

/**
 * A copy of the signed-in device `template`. While `faults.areOn`, its network loses and repeats
 * requests, its storage is slow, and its process dies around storage writes. `faults` counts them.
 */
export async function unreliableDevice({ world, template, random, faults, duringRequest }) {
  let life, delayed;
  const strikes = (fault, probability) => {
    if (!faults.areOn || !random.chance(probability)) return false;
    faults.count(fault);
    return true;
  };

  async function adapter(config) {
    const sender = life;
    if (sender.hasEnded) return never();
    if (strikes('lost request', 0.1)) throw new Error('Lost');
    if (delayed && strikes('late repeat', 0.3)) await sender.send(delayed);
    if (strikes('repeat', 0.1)) await sender.send(config);
    if (random.chance(0.2)) delayed = config;
    const reply = await sender.send(config);
    if (!sender.hasEnded && strikes('edit during a request', 0.15)) duringRequest(device);
    if (sender.hasEnded) return never();
    if (strikes('lost reply', 0.1)) throw new Error('Lost');
    return reply;
  }

  function newLife() {
    const self = { hasEnded: false, onTheWay: null };
    self.send = (config) => (self.onTheWay = world.api.adapter(config));
    self.ended = new Promise((resolve) => {
      self.end = () => {
        self.hasEnded = true;
        resolve();
        return never();
      };
    });
    return self;
  }

  async function start() {
    const self = (life = newLife());
    device.boot();
    device.storage.before = async (method) => {
      if (!isWrite(method)) return;
      // Long enough for a request to overtake the write.
      if (strikes('slow write', 0.2)) await nextTurn().then(() => self.onTheWay);
      if (strikes('crash before a write', 0.04)) await self.end();
    };
    device.storage.after = (method) =>
      isWrite(method) && strikes('crash after a write', 0.06) && self.end();
    await device.dispatch(startApp());
  }

  const device = world.device({ adapter, newId: random.id });
  device.rows = new Map(template.rows);
  device.keychain = template.keychain;
  await start();

  /** Runs `work` until its writes are done, or until a crash, after which the app starts again. */
  device.survive = async (work) => {
    await Promise.race([life.ended, work().then(() => device.storage.settled())]);
    if (!life.hasEnded) return;
    await life.onTheWay;
    await start();
  };
  return device;
}
