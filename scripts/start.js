import { main, say } from './lib/commands.js';
import { startServer } from './lib/server.js';
import { setUp } from './lib/setUp.js';

await main(async () => {
  await setUp();
  say('Starting the server');
  await startServer(process.env);
});
