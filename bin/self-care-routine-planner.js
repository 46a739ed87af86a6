#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { Failure, main } from '../scripts/lib/commands.js';
import { checkNodeVersion } from '../scripts/lib/install.js';
import { readJson, WEB_FOLDER } from '../scripts/lib/paths.js';
import { startServer } from '../scripts/lib/server.js';

const { name, version } = readJson('package.json');

const HELP = `Usage: ${name} [--help | --version]

Serves the planner's web app and its API at one address.

Settings are environment variables:
  PORT          Port to listen on (3000)
  HOST          Address to listen on (127.0.0.1)
  DATA_DIR      Folder of the SQLite database (your user's data folder)
  DATABASE_URL  A PostgreSQL URL, to use instead of SQLite
  PUBLIC_URL    The address that people open, for shared links
  PRIVACY_URL   Your own privacy policy (the app's page at /privacy)
  TERMS_URL     Your terms of use, which the app then links to
  SMTP_URL      Mail server for sign-in codes; needed once others can reach the server
  MAIL_FROM     Sender of those emails (no-reply@ the public host)
  BILLING       "local" accepts no-charge receipts on a server that others can reach
  TRUST_PROXY   Addresses of the proxies in front of the server
  CORS_ORIGINS  Other web addresses that may call the API
  LOG_LEVEL     silent, error, warn or info`;

const ANSWERS = new Map([
  ['--help', HELP],
  ['-h', HELP],
  ['--version', version],
  ['-v', version],
]);

await main(async () => {
  const [option] = process.argv.slice(2);
  if (ANSWERS.has(option)) return console.log(ANSWERS.get(option));
  if (option !== undefined) throw new Failure(`Unknown option "${option}".\n\n${HELP}`);
  checkNodeVersion();
  if (!existsSync(WEB_FOLDER))
    throw new Failure('The web app is not built. In a checkout, run `npm start`.');
  await startServer(process.env);
});
