import { ACCOUNT_FIELDS, fields } from '@selfcare/records';
import * as auth from '../controllers/auth.controller.js';
import { bodyOf, route } from './route.js';

const { email, password, code } = ACCOUNT_FIELDS;
const displayName = fields.optional(ACCOUNT_FIELDS.displayName);
const timezone = fields.optional(ACCOUNT_FIELDS.timezone);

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
    body: bodyOf({ email, code }, { timezone }),
    open: true,
  }),
  route('POST /auth/password', auth.setPassword, {
    summary: 'Set a password, soon after signing in with a code',
    body: bodyOf({ password }),
  }),
  route('POST /auth/logout', auth.logout, { summary: 'End this session' }),
];
