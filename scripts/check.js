// Every check that needs no browser. They run at the same time, each to its end, and their output
// is printed one check after another.
import { Failure, main, say } from './lib/commands.js';
import { installIfMissing } from './lib/install.js';

const NPM_SCRIPTS = ['format:check', 'lint', 'test:node', 'test:phone'];

await main(async () => {
  await installIfMissing();
  const { default: concurrently } = await import('concurrently');

  const databases = process.env.TEST_DATABASE_URL ? 'SQLite and PostgreSQL' : 'SQLite';
  say(`Running ${NPM_SCRIPTS.join(', ')}. The API is tested on ${databases}.`);
  const { result } = concurrently(
    NPM_SCRIPTS.map((name) => ({ name, command: `npm run --silent ${name}` })),
    { group: true, timings: true },
  );
  const endings = await result.catch((withFailures) => withFailures);
  // After Ctrl+C, concurrently gives the checks that it killed an exit code of 0.
  const failed = endings.filter(({ exitCode, killed }) => exitCode !== 0 || killed);
  if (failed.length > 0)
    throw new Failure(`Failed: ${failed.map(({ command }) => command.name).join(', ')}`);
});
