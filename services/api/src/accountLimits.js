// What an account may keep and ask for, apart from its synced records. docs/api.md lists them.

const QUARTER_HOUR = 15 * 60_000;

export const ACCOUNT_LIMITS = {
  links: 500,
  linkBytes: 10_000_000,
  purchases: 500,
  exportsAtOnce: 3,
  // For these three the oldest gives way, since a refusal would shut out a new device.
  sessions: 1000,
  knownDevices: 100,
  pushTokens: 100,
};

export const CODE_LIMITS = { minutes: 10, tries: 5 };

// `inAll` is over twice `fromOne`, so one source cannot fill it even across two of its own windows.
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
