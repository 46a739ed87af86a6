import { host } from '../services/host';

export const lateCode = {
  loaded: undefined,
  async load() {
    lateCode.loaded = await import('./lateBundle').catch((error) => {
      host.restartIfOutdated();
      throw error;
    });
    return lateCode.loaded;
  },
  /** If this fails, whatever needs the code tries again, and shows what went wrong. */
  prefetch: () => lateCode.load().catch(() => {}),
};
