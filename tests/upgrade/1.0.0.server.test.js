import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { DAY_MS } from '@selfcare/records';
import { restoreRoutine } from '../../apps/mobile/src/store/edits/routines.js';
import { selectDeletedRoutines } from '../../apps/mobile/src/store/selectors/deleted.js';
import { sync, titlesOn } from '../../apps/mobile/tests/store/support/person.js';
import { ENGINES } from '../../services/api/tests/support/databases.js';
import { createWorld } from '../support/world.js';
import { samplesOf } from './samples.js';

const { recordedDays, daysOn, NOW, readSample, sampleDatabase } = samplesOf('1.0.0');

const FAILING_START = fileURLToPath(new URL('failingStart.js', import.meta.url));

describe.each(ENGINES)('a 1.0.0 database on $engine', ({ postgresUrl }) => {
  let database, world;

  beforeEach(async () => (database = await sampleDatabase(postgresUrl)));

  afterEach(async () => {
    await world.api.close();
    await database.remove();
  });

  async function newDevice() {
    world = await createWorld({ database: database.location }, NOW);
    const device = await world.signedIn('login');
    await sync(device);
    return device;
  }

  test('shows a new device every day as it was, and keeps sessions and links', async () => {
    expect(await daysOn(await newDevice())).toEqual(recordedDays('server'));

    const { user, shares } = readSample('export');
    const client = world.clientOf(readSample('second-device'));
    expect((await client.getAccount()).user).toMatchObject(user);
    const { id, snapshot } = shares.find(({ revokedAt }) => !revokedAt);
    expect(await client.getShare(id)).toMatchObject({ snapshot });
  });

  test('lists its live link by name, and adds a renewal to the time that was bought', async () => {
    await newDevice();
    const client = world.clientOf(readSample('second-device'));
    expect((await client.listShares()).shares).toMatchObject([{ routineName: 'Night turn' }]);

    const { expiresAt } = readSample('export').entitlement;
    const renewed = await client.submitReceipt({
      store: 'local',
      planId: 'monthly',
      purchasedAt: NOW,
    });
    expect(Date.parse(renewed.expiresAt)).toBe(Date.parse(expiresAt) + 30 * DAY_MS);
  });

  test('still shows every day as it was once all that no day shows has been purged', async () => {
    await newDevice();
    world.time += 31 * DAY_MS;
    await world.api.server.runUpkeep();
    world.time = Date.parse(NOW);
    const device = await world.signedIn('login');
    await sync(device);
    expect(await daysOn(device)).toEqual(recordedDays('server'));
  });

  test('can restore a routine that was deleted a few days before the upgrade', async () => {
    const device = await newDevice();
    const [nails] = device.select(selectDeletedRoutines);
    const before = await titlesOn(device, '2027-03-20');
    device.dispatch(restoreRoutine(nails.id));
    expect(nails.name).toBe('Nails');
    expect((await titlesOn(device, '2027-03-20')).length).toBeGreaterThan(before.length);
  });

  test('loses nothing if the migration is killed, or meets a full disk, on the way', async () => {
    const attempts = [
      // The old records have been deleted by then, and the new ones not yet written.
      ['^insert into .records', 'kill'],
      ['^insert into .records', 'fill'],
      ['^insert into .knex_migrations. ', 'kill'],
    ];
    for (const attempt of attempts) {
      const { signal, stderr } = spawnSync(process.execPath, [
        FAILING_START,
        database.location,
        ...attempt,
      ]);
      expect(`${signal} ${stderr}`).toMatch(attempt[1] === 'kill' ? 'SIGKILL' : 'disk is full');
    }
    expect(await daysOn(await newDevice())).toEqual(recordedDays('server'));
  });
});
