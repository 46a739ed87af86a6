import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const API_ALONE = [process.execPath, fileURLToPath(new URL('serveFromEnv.js', import.meta.url))];

/**
 * Starts a server on a free loopback port, with no settings but those in `env`. Resolves once it is
 * ready, and rejects with its output if it ends first.
 */
export async function startProcess(env, [command, ...args] = API_ALONE) {
  const child = spawn(command, args, { env: { PATH: process.env.PATH, PORT: '0', ...env } });
  const closed = once(child, 'close');
  let output = '';
  const baseUrl = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (text) => {
        output += text;
        const ready = /ready at (\S+)\n/.exec(output);
        if (ready) resolve(ready[1]);
      });
    }
    closed.then(() => reject(new Error(output)), reject);
  });
  return {
    baseUrl,
    output: () => output,
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
