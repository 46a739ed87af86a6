import { ACCOUNT_FIELDS, fields } from '@selfcare/records';
import * as auth from '../controllers/auth.controller.js';
import * as credentials from '../controllers/credentials.controller.js';
import * as sessions from '../controllers/sessions.controller.js';
import { bodyOf, route } from './route.js';

const { email, password, code, currentPassword, currentCode } = ACCOUNT_FIELDS;
const displayName = fields.optional(ACCOUNT_FIELDS.displayName);
const timezone = fields.optional(ACCOUNT_FIELDS.timezone);
const proof = { currentPassword, currentCode };

const tokenHash = {
  title: 'tokenHash',
  description: "the SHA-256 of a session's token, in lower-case hex",
  type: 'string',
  pattern: '^[0-9a-f]{64}$',
};

export const authRoutes = [
  route('POST /auth/register', auth.register, {
    summary: 'Create an account and start its trial',
    body: bodyOf({ email, password }, { displayName, timezone }),
    open: true,
  }),
  route('POST /auth/login', auth.login, {
    summary: 'Sign in with a password',
    // A password that is too short to have been set is simply a wrong one.
    body: bodyOf({ email, password: fields.text(password.title, password.maxLength) }),
    open: true,
  }),
  route('POST /auth/code/request', auth.requestCode, {
    summary: 'Email a sign-in code',
    body: bodyOf({ email }),
    open: true,
  }),
  route('POST /auth/code/verify', auth.verifyCode, {
    summary: 'Sign in with a code, creating the account if there is none',
    body: bodyOf(
      { email, code },
      { displayName, timezone, password: currentPassword, askFirst: fields.flag('askFirst') },
    ),
    open: true,
  }),
  route('POST /auth/proof', credentials.prove, {
    summary: 'Check the password or a code; a code also confirms the email',
    body: bodyOf({}, proof),
  }),
  route('POST /auth/password', credentials.setPassword, {
    summary: 'Set or change the password, and end the other sessions',
    body: bodyOf({ password }, proof),
  }),
  route('POST /auth/email', credentials.changeEmail, {
    summary: 'Change the email, with a code that was sent to the new one',
    body: bodyOf({ email, code }, proof),
  }),
  route('POST /auth/logout', sessions.logout, { summary: 'End this session' }),
  route('POST /auth/logout/others', sessions.logoutOthers, {
    summary: 'End every session but this one',
  }),
  route('POST /auth/logout/by-hash', sessions.logoutByHash, {
    summary: 'End a session whose token the device no longer has',
    body: bodyOf({ tokenHash }),
    open: true,
  }),
];
