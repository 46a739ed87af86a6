const keysOf = (rows) => rows.map(({ key }) => key);

const ROWS = [
  { key: 'b/2', day: 'd/2027-03-01', value: '3' },
  { key: 'a', value: '1' },
  { key: 'b/1', day: 'd/2027-03-02', value: '2' },
  { key: 'b/3', day: 'd/2027-03-01', value: '4' },
  { key: 'c', day: 'd/2027-03-03', value: '5' },
];
const EVERYTHING = { from: '', to: '\uffff' };
const B = { from: 'b/', to: 'b/\uffff' };

/** What the store needs of the storage service, on any platform. `current()` gives the one in use. */
export function describeStorage(current) {
  const read = async (range) => keysOf(await current().read(range));
  const readDays = (from, to) => read({ by: 'day', from: `d/${from}`, to: `d/${to}` });

  describe('the storage service', () => {
    beforeEach(() => current().write({ remove: [EVERYTHING], put: ROWS }));

    test('gets the rows that there are, by key', async () => {
      const rows = await current().get(['c', 'missing', 'a']);
      expect(rows.map(({ key, value }) => key + value).sort()).toEqual(['a1', 'c5']);
      expect(await current().get([])).toEqual([]);
    });

    test('reads a range of keys in order, with both ends, forwards or backwards', async () => {
      expect(await read({ from: 'a', to: 'b/2' })).toEqual(['a', 'b/1', 'b/2']);
      expect(await read({ ...B, limit: 2 })).toEqual(['b/1', 'b/2']);
      expect(await read({ ...B, limit: 2, backwards: true })).toEqual(['b/3', 'b/2']);
      expect(await read({ ...B, limit: 9, backwards: true })).toEqual(['b/3', 'b/2', 'b/1']);
    });

    test('reads by day, and follows a row to another day', async () => {
      expect(await readDays('2027-03-01', '2027-03-02')).toEqual(['b/2', 'b/3', 'b/1']);
      await current().write({
        put: [
          { key: 'b/2', day: 'd/2027-03-03', value: '6' },
          { key: 'b/3', value: '7' },
        ],
      });
      expect(await readDays('2027-03-01', '2027-03-03')).toEqual(['b/1', 'b/2', 'c']);
    });

    test('removes ranges before it puts rows', async () => {
      const put = [{ key: 'b/2', value: 'new' }];
      await current().write({ remove: [B, { from: 'c', to: 'c' }], put });
      expect(await read(EVERYTHING)).toEqual(['a', 'b/2']);
    });

    test('runs calls in the order in which they were made', async () => {
      const [, first, , second] = await Promise.all([
        current().write({ put: [{ key: 'z', value: '' }] }),
        current().get(['z']),
        current().write({ remove: [EVERYTHING] }),
        current().get(['z']),
      ]);
      expect([keysOf(first), second]).toEqual([['z'], []]);
    });

    test('gives any JSON text back as it was', async () => {
      const texts = ['007', `"'; --`, 'Crème 🧴', 'a\u0000b\ud800', 'long '.repeat(9000)];
      const put = texts.map((text, i) => ({ key: `t/${i}`, value: JSON.stringify({ text }) }));
      await current().write({ put });
      const rows = await current().read({ from: 't/', to: 't/\uffff' });
      expect(rows.map(({ value }) => JSON.parse(value).text)).toEqual(texts);
    });
  });
}
