import { toInstant } from '@selfcare/records';

/**
 * What a reply says of the server's clock, for the checkpoint. Its time fell between asking and
 * hearing back, so an offset that fits that is kept.
 */
export const serverClockFrom = ({ clockOffset = 0 }, { serverTime, askedAt, answeredAt }) => ({
  clockOffset: Math.min(Math.max(clockOffset, serverTime - answeredAt), serverTime - askedAt),
  serverDate: toInstant(serverTime).slice(0, 10),
});

/** The time by the server's clock, as far as this device knows it. */
export function serverNow({ sync: { checkpoint } }, clock) {
  const corrected = clock.now() + checkpoint.clockOffset;
  const lastHeard = Date.parse(checkpoint.serverDate);
  // Time cannot go back, so the device's clock has been changed, and the offset no longer fits it.
  return corrected < lastHeard ? Math.max(clock.now(), lastHeard) : corrected;
}
