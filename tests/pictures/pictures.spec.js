// Makes the pictures in docs/pictures: `npm run pictures`. It needs pngquant, which keeps them small.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../../scripts/lib/paths.js';
import { test } from '../browser/support/fixtures.js';
import { withNotifications } from '../browser/support/notifications.js';
import { everydayAccount, NOW } from './account.js';

const PASTED = `AM: rinse, SPF 50
PM:
1. Retinal every 3rd night
2. Clay mask 1-2x a week`;

/** By each picture's name, the way to its screen from Today. It ends when that has been drawn. */
const PICTURES = {
  today: (app) => app.text('Last done').first().waitFor(),
  async 'step-menu'(app) {
    await app.tap('More for Retinol 0.5%');
    await app.button(/^Rest tonight/).waitFor();
  },
  async calendar(app) {
    await app.tab('Calendar');
    await app.button('Showing All routines').waitFor();
  },
  async routine(app) {
    await app.openRoutine('Skin cycling');
    await app.button('Edit').waitFor();
  },
  async turns(app) {
    await app.openEditor('Skin cycling');
    await app.tap(/^Change the turn/);
    await app.button(/A day later/).waitFor();
  },
  async paste(app) {
    await app.tab('Routines');
    await app.tap(/^Paste a routine/);
    await app.field('Your routine').fill(PASTED);
    await app.button(/^Add \d/).waitFor();
  },
  async history(app) {
    await app.tap('More for Retinol 0.5%');
    await app.tap(/^History/);
    await app.heading('Changes').waitFor();
  },
  async shelf(app) {
    await app.tab('Shelf');
    await app.button(/^Lactic acid/).waitFor();
  },
  async cycle(app) {
    await app.tab('Settings');
    await app.tap(/^Cycle/);
    await app.toggle('Track my cycle').waitFor();
  },
};

test.use({ start: NOW });

for (const [name, open] of Object.entries(PICTURES)) {
  test(`the picture ${name}`, async ({ world }) => {
    const app = await world.signedIn({
      subscribed: true,
      changes: everydayAccount(),
      deviceScaleFactor: 1.5,
      async before(context) {
        await withNotifications('granted')(context);
        await context.addInitScript(() => Notification.requestPermission());
      },
    });
    await open(app);
    await app.page.mouse.move(0, 0);
    await app.page.waitForLoadState('networkidle');
    const input = await app.page.screenshot({ animations: 'disabled' });
    const small = execFileSync('pngquant', ['--speed=1', '--strip', '-'], { input });
    writeFileSync(join(ROOT, 'docs/pictures', `${name}.png`), small);
  });
}
