// What an account may keep and ask for, apart from its synced records. docs/api.md lists them.

const QUARTER_HOUR = 15 * 60_000;

export const ACCOUNT_LIMITS = {
  links: 500,
  linkBytes: 10_000_000,
  purchases: 500,
  exportsAtOnce: 3,
  // For these three a new one replaces the oldest, or a new device could not sign in.
  sessions: 1000,
  knownDevices: 100,
  pushTokens: 100,
};

export const CODE_LIMITS = { minutes: 10, tries: 5 };

// `fromOne` is for one device or network, and `inAll` for all together. It is over twice as high, so
// that one stranger cannot reach it alone, even with tries just before and after their count resets.
export const FOR_AN_EMAIL = {
  passwords: { kind: 'password', fromOne: 10, inAll: 30, windowMs: QUARTER_HOUR },
  codes: { kind: 'code', fromOne: 8, inAll: 20, windowMs: 24 * QUARTER_HOUR },
  emails: { kind: 'email', fromOne: 5, inAll: 15, windowMs: QUARTER_HOUR },
};

// Generous, because a household or a campus shares one address.
export const FROM_A_NETWORK = {
  signUps: { kind: 'sign-up', most: 1000, windowMs: QUARTER_HOUR },
  guesses: { kind: 'guess', most: 100, windowMs: QUARTER_HOUR },
  emails: { kind: 'email', most: 100, windowMs: QUARTER_HOUR },
  codeRequests: { kind: 'code request', most: 1000, windowMs: QUARTER_HOUR },
};

// In one process. A hash takes 19 MB and one of Node's four threads, which gzip and files need too.
export const SIGN_IN_QUEUE = { atOnce: 2, fromOneNetwork: 500 };
