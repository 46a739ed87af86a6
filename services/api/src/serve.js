import { isIPv6 } from 'node:net';
import { isPostgresUrl } from './db/connection.js';
import { buildServer } from './server.js';
import { StartError } from './settings.js';

const SHUTDOWN_GRACE_MS = 10_000;

const LISTEN_FAULTS = {
  EADDRINUSE: ({ port }) =>
    `Port ${port} is in use. Stop what is using it, or choose another with PORT.`,
  EACCES: ({ port }) => `This user may not listen on port ${port}. Choose another with PORT.`,
};

function closeOnSignal(server) {
  const close = () => {
    // Requests under way may finish; a stalled one must not keep the process alive.
    setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    return server.close();
  };
  // Not `once`: npm passes on a Ctrl+C that the terminal has sent here too.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, close);
}

/** Runs the server with the result of readSettings until a signal ends it. */
export async function serve({ host, port, ...options }) {
  const place = isPostgresUrl(options.database) ? 'PostgreSQL' : options.database;
  const server = await buildServer(options).catch((error) => {
    throw new StartError(
      `Could not start with the data in ${place}: ${error.message || error.code}`,
    );
  });
  await server.listen({ host, port }).catch(async (error) => {
    await server.close();
    throw new StartError(
      LISTEN_FAULTS[error.code]?.({ port }) ?? `Could not listen on HOST ${host}: ${error.code}`,
    );
  });
  closeOnSignal(server);

  const url = `http://${isIPv6(host) ? `[${host}]` : host}:${server.server.address().port}`;
  if (options.stores && Object.keys(options.stores).length === 0) {
    console.warn(
      'Warning: purchases are not available. Add a store adapter, or set BILLING=local to give subscriptions away.',
    );
  }
  console.log(`Data is kept in ${place}`);
  if (!options.mailer) console.log('Sign-in codes are printed here.');
  console.log(`Self Care Routine Planner is ready at ${url}`);
  if (options.publicUrl) console.log(`Its public address is ${options.publicUrl}`);
  return { server, url };
}
