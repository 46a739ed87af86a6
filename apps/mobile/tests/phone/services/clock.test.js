import { clock } from '../../../src/services/time/clock';

// Fake timers replace Intl too, with formats that ignore their prototype.
beforeEach(() => jest.useRealTimers());

test.each([
  ['Europe/Berlin', 'Europe/Berlin'],
  ['Etc/Unknown', 'UTC'],
  [undefined, 'UTC'],
])('a system whose zone is %s runs on %s', (timeZone, expected) => {
  const zone = jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ timeZone });
  expect(clock.timeZone()).toBe(expected);
  zone.mockRestore();
});
