import { ENGINES } from './support/databases.js';
import { expectRefusal } from './support/people.js';
import { product, times } from './support/records.js';
import { useApi } from './support/useApi.js';

const SQLITE_DISK = {
  fill: 'pragma max_page_count = 1', // It then stays at the size that the file has.
  free: 'pragma max_page_count = 1000000',
};

const POSTGRES_DISK = {
  fill: `create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end';
    create trigger no_room before insert on records execute function no_room();
    create trigger no_room before insert on test_writes execute function no_room()`,
  free: 'drop function no_room cascade',
};

describe.each(ENGINES)('on $engine', (engine) => {
  const api = useApi(engine);
  const disk = engine.postgresUrl ? POSTGRES_DISK : SQLITE_DISK;
  const health = async () => (await api.server.inject('/health')).statusCode;

  test('/health says 503 while the disk is too full for a sync, and leaves no row', async () => {
    const mia = await api.signUp();
    const changes = times(100, () => product({ notes: 'x'.repeat(2000) }));
    expect(await health()).toBe(200);

    await api.server.db.raw(disk.fill);
    await expectRefusal(mia.push(...changes), 500, 'server_error');
    expect([await health(), await health()]).toEqual([503, 503]);
    expect(await mia.everything()).toEqual([]);

    await api.server.db.raw(disk.free);
    expect(await health()).toBe(200);
    await mia.upload(changes);
    expect((await api.dump()).test_writes).toEqual([]);
  });
});
