import { join, resolve } from 'node:path';
import envPaths from 'env-paths';
import { isPostgresUrl } from './db/connection.js';
import { LOCAL_STORES } from './services/billing.js';
import { smtpMailer } from './services/mailers.js';
import { isLoopback } from './services/network.js';

/** A reason not to start, in words for whoever runs the server. */
export class StartError extends Error {}

const LOG_LEVELS = ['silent', 'error', 'warn', 'info'];

const isWebAddress = (text) => /^https?:$/.test(URL.parse(text)?.protocol);

const originOf = (text) => new URL(text).origin;

const isOrigin = (text) => isWebAddress(text) && new URL(text).href === `${originOf(text)}/`;

const listIn = (text) => text.split(',').map((item) => item.trim());

const RULES = {
  PORT: [(text) => /^\d+$/.test(text) && Number(text) <= 65_535, 'a number from 0 to 65535'],
  PUBLIC_URL: [isOrigin, 'an address without a path, such as https://planner.example.com'],
  PRIVACY_URL: [isWebAddress, 'a web address, such as https://example.com/privacy'],
  TERMS_URL: [isWebAddress, 'a web address, such as https://example.com/terms'],
  DATABASE_URL: [isPostgresUrl, 'a URL that starts with postgres://'],
  SMTP_URL: [
    (text) => /^smtps?:$/.test(URL.parse(text)?.protocol),
    'a URL that starts with smtp:// or smtps://',
  ],
  BILLING: [(text) => text === 'local', '"local", or not set'],
  TRUST_PROXY: [
    (text) =>
      listIn(text).every((item) =>
        /^(loopback|linklocal|uniquelocal|[\da-f]*[.:][\da-f.:]+(\/\d+)?)$/i.test(item),
      ),
    'the addresses or ranges of your proxies, such as 127.0.0.1 or 10.0.0.0/8',
  ],
  CORS_ORIGINS: [
    (text) => listIn(text).every(isOrigin),
    'addresses without a path, separated by commas',
  ],
  LOG_LEVEL: [(text) => LOG_LEVELS.includes(text), `one of ${LOG_LEVELS.join(', ')}`],
};

/**
 * Turns environment variables into `host`, `port` and the options of buildServer. `forPhone` makes
 * it a local run on any host.
 */
export function readSettings(env, { forPhone = false } = {}) {
  for (const [name, [isValid, expected]] of Object.entries(RULES)) {
    if (env[name] && !isValid(env[name])) throw new StartError(`${name} must be ${expected}.`);
  }
  const host = env.HOST || '127.0.0.1';
  const publicUrl = env.PUBLIC_URL ? originOf(env.PUBLIC_URL) : undefined;
  const isLocalRun = forPhone || (isLoopback(host) && !publicUrl);
  if (!isLocalRun && !env.SMTP_URL) {
    throw new StartError(
      'A server that others can reach needs SMTP_URL, to email sign-in codes. Set it, or unset HOST and PUBLIC_URL to run on this computer only.',
    );
  }
  const defaultStores = isLocalRun ? null : {};
  const dataFolder = env.DATA_DIR || envPaths('self-care-routine-planner', { suffix: '' }).data;
  const sender =
    env.MAIL_FROM || `no-reply@${publicUrl ? new URL(publicUrl).hostname : 'localhost'}`;
  return {
    host,
    port: Number(env.PORT || 3000),
    publicUrl,
    legalLinks: { privacyUrl: env.PRIVACY_URL || null, termsUrl: env.TERMS_URL || null },
    database: env.DATABASE_URL || join(resolve(dataFolder), 'planner.sqlite'),
    mailer: env.SMTP_URL ? smtpMailer(env.SMTP_URL, sender) : null,
    stores: env.BILLING === 'local' ? LOCAL_STORES : defaultStores,
    localHost: isLocalRun ? host : null,
    trustProxy: env.TRUST_PROXY ? listIn(env.TRUST_PROXY) : false,
    corsOrigins: env.CORS_ORIGINS ? listIn(env.CORS_ORIGINS).map(originOf) : [],
    log: { level: env.LOG_LEVEL || (isLocalRun ? 'warn' : 'info') },
  };
}
