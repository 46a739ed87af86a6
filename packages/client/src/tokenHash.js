import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

/** Enough to end a session, with `logoutByHash`, and of no use for anything else. */
export const hashOfToken = (token) => bytesToHex(sha256(token));
