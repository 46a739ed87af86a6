import cors from '@fastify/cors';
import { LIMITS } from '@selfcare/records';
import Fastify from 'fastify';
import { IN_MEMORY, openDatabase } from './db/connection.js';
import { notFound } from './errors.js';
import { handleError } from './middleware/errorHandler.js';
import { readJsonBodies } from './middleware/jsonBody.js';
import { loggingOptions, logReply } from './middleware/logging.js';
import { securityHeaders } from './middleware/securityHeaders.js';
import { apiRoutes } from './routes/index.js';
import { asksForScreen, serveWebApp } from './routes/webApp.js';
import { createHealth } from './services/health.js';
import { createSignInQueue } from './services/signInQueue.js';
import { runUpkeep, scheduleUpkeep } from './services/upkeep.js';

const STALLED_MS = 120_000;

/**
 * Resolves to a Fastify instance that is not yet listening; `close()` closes its database too.
 * It also has `db` (knex) and `runUpkeep()`, which does the hourly purge at once.
 */
export async function buildServer({
  database = IN_MEMORY, // Or the path of a SQLite file, or a PostgreSQL URL.
  now = () => Date.now(), // Milliseconds.
  mailer = null, // Without one, codes are printed for a local request: see services/localRun.js.
  stores = null, // Without any, a local request buys at no charge. {} makes purchases unavailable.
  localHost = null, // A request to this host name counts as local, as one to loopback does.
  webFolder, // The web app's export, if it is to be served.
  publicUrl, // Share links start with it, or else with the address that was called.
  legalLinks = { privacyUrl: null, termsUrl: null },
  trustProxy = false,
  corsOrigins = [],
  log, // { level, stream? }
} = {}) {
  const server = Fastify({
    ...loggingOptions(log),
    bodyLimit: LIMITS.requestBytes,
    requestTimeout: STALLED_MS,
    connectionTimeout: STALLED_MS,
    trustProxy,
    frameworkErrors: handleError,
  });
  const db = await openDatabase(database);
  server.addHook('onClose', () => db.destroy());
  const shared = {
    db,
    now,
    mailer,
    stores,
    localHost,
    publicUrl,
    legalLinks,
    health: createHealth(db),
    queueSignIn: createSignInQueue(),
    runUpkeep: () => runUpkeep(db, now()),
  };
  for (const [name, value] of Object.entries(shared)) server.decorate(name, value);

  readJsonBodies(server);
  server.setErrorHandler(handleError);
  server.addHook('onResponse', logReply);
  server.addHook('onRequest', securityHeaders(publicUrl));
  if (corsOrigins.length > 0) {
    await server.register(cors, {
      origin: corsOrigins,
      methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    });
  }
  await server.register(apiRoutes);
  if (webFolder) await serveWebApp(server, webFolder);
  server.setNotFoundHandler((request, reply) => {
    if (webFolder && asksForScreen(request)) return reply.code(200).sendFile('index.html');
    throw notFound();
  });
  scheduleUpkeep(server);
  return server;
}
