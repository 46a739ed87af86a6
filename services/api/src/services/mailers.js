// A mailer is `{ sendCode({ email, code }), sendEmailChanged({ email }) }`.
import nodemailer from 'nodemailer';
import { CODE_LIMITS } from '../accountLimits.js';
import { isLoopback } from './network.js';

// Shorter than the app's own timeout, so that it hears why no code came.
const TIMEOUT_MS = 8000;

export function smtpMailer(url, from) {
  const { hostname, searchParams } = new URL(url);
  const transport = nodemailer.createTransport({
    url,
    // Without this, a server that offers no TLS would get the password and the codes in the clear.
    requireTLS: !isLoopback(hostname) && searchParams.get('requireTLS') !== 'false',
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  const send = (address, subject, paragraphs) =>
    transport.sendMail({ from, to: { address }, subject, text: paragraphs.join('\n\n') });
  return {
    sendCode: ({ email, code }) =>
      send(email, 'Your sign-in code', [
        `Your code for Self Care Routine Planner is ${code}.`,
        `It works once, for ${CODE_LIMITS.minutes} minutes. Type it only into the app, and tell it to nobody.`,
        'If you did not ask for it, you can ignore this message.',
      ]),
    // It leaves out the new address, since the old one may be a mistyped stranger's.
    sendEmailChanged: ({ email }) =>
      send(email, 'Your email was changed', [
        'The Self Care Routine Planner account that used this address now has another. This address no longer signs in to it.',
        'If you made the change, or never had an account, there is nothing to do. Otherwise, contact whoever runs the server.',
      ]),
  };
}

export const terminalMailer = {
  sendCode: async ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`),
  sendEmailChanged: async ({ email }) => console.log(`The account of ${email} has a new email.`),
};
