import { ACCOUNT_FIELDS, fields } from '@selfcare/records';
import * as account from '../controllers/account.controller.js';
import { acceptReceipt, getEntitlement } from '../controllers/entitlement.controller.js';
import { exportAccount } from '../controllers/export.controller.js';
import { bodyOf, route } from './route.js';

const { displayName, timezone } = ACCOUNT_FIELDS;

const pushToken = {
  title: 'Token',
  description: '1 to 1000 printable ASCII characters',
  type: 'string',
  pattern: '^[ -~]{1,1000}$',
};

export const accountRoutes = [
  route('GET /account', account.getAccount, { summary: 'Read the account and its entitlement' }),
  route('PATCH /account', account.updateAccount, {
    summary: 'Change the display name or time zone',
    body: bodyOf({}, { displayName, timezone }),
  }),
  route('DELETE /account', account.deleteAccount, {
    summary: 'Delete the account and all its data',
  }),
  route('GET /export', exportAccount, { summary: "Download all of the account's data" }),
  route('GET /entitlement', getEntitlement, { summary: 'Read the trial or subscription' }),
  route('POST /entitlement/receipt', acceptReceipt, {
    summary: 'Hand in the receipt of a purchase',
    body: bodyOf({
      store: fields.requiredText('Store', 40),
      planId: fields.requiredText('Plan', 200),
      purchasedAt: fields.instant('purchasedAt'),
    }),
  }),
  route('POST /push-token', account.registerPushToken, {
    summary: "Store a device's push token",
    body: bodyOf({
      token: pushToken,
      platform: fields.choice('Platform', ['ios', 'android', 'web']),
    }),
  }),
];
