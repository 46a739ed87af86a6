import { main, say } from './lib/commands.js';
import { setUp } from './lib/setUp.js';

await main(async () => {
  await setUp();
  say('The web app in apps/mobile/dist is up to date.');
});
