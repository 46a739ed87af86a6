/**
 * What people did, by true time, and from that what each record may end as. It knows nothing of
 * stamps, outboxes or cursors.
 *
 * A write is beaten by one that reached a device's storage and was made either in sight of it, or
 * later on a device whose clock is known to be right. A write under a doubtful clock may count as
 * made at any time up to its device's next whole sync. `firstValues` lists `[name, value]` at the start.
 */
export function createLedger(firstValues) {
  const writes = firstValues.map(([name, value]) => ({
    name,
    value,
    latestTime: 0,
    isStored: true,
  }));

  const buildsOn = ({ replaces }, other) =>
    replaces && (replaces === other || buildsOn(replaces, other));

  const beats = (write, other) =>
    write.isStored && (buildsOn(write, other) || (write.isOnTime && write.time > other.latestTime));

  return {
    /** Notes that `value` was written over `seen`. Set `isStored` on the result once it is. */
    note({ name, device, time, isOnTime, seen, value }) {
      // Two devices can delete the same thing; then it is unknown whose deletion was seen.
      const sources = writes.filter((write) => write.name === name && write.value === seen);
      const replaces = sources.length === 1 ? sources[0] : null;
      const latestTime = isOnTime ? time : Infinity;
      writes.push({ name, device, time, latestTime, isOnTime, value, replaces, isStored: false });
      return writes.at(-1);
    },

    noteSync(device, time) {
      for (const write of writes) {
        if (write.device === device) write.latestTime = Math.min(write.latestTime, time);
      }
    },

    /** The records that hold something other than a last write, given `valueOf(name)`. */
    losses(valueOf) {
      return [...new Set(writes.map(({ name }) => name))].flatMap((name) => {
        const rivals = writes.filter((write) => write.name === name);
        const allowed = rivals
          .filter((write) => !rivals.some((other) => beats(other, write)))
          .map(({ value }) => value);
        if (!rivals.some(({ isStored }) => isStored)) allowed.push(undefined);
        return allowed.includes(valueOf(name)) ? [] : [{ name, value: valueOf(name), allowed }];
      });
    },
  };
}
