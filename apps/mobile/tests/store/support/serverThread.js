// The thread that aloneDevice.js asks. Each device gets a server of its own, on that device's clock.
import { workerData } from 'node:worker_threads';
import { createStandIn } from '@selfcare/api/stand-in';

const { port, hasAnswered } = workerData;
let time;
let standIn;

async function answer({ now, request }) {
  time = now;
  if (request) {
    const { statusCode, payload } = await standIn.server.inject(request);
    return { status: statusCode, data: payload };
  }
  await standIn?.close();
  standIn = await createStandIn({ now: () => time });
}

port.on('message', async (question) => {
  port.postMessage(await answer(question));
  Atomics.store(hasAnswered, 0, 1);
  Atomics.notify(hasAnswered, 0);
});
