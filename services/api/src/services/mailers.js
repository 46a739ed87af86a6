// A mailer is `{ sendCode({ email, code }) }`.
import nodemailer from 'nodemailer';
import { CODE_MINUTES } from '../db/codes.js';

// Shorter than the app's own timeout, so that it hears why no code came.
const TIMEOUT_MS = 8000;

export function smtpMailer(url, from) {
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    sendCode: ({ email, code }) =>
      transport.sendMail({
        from,
        to: { address: email },
        subject: 'Your sign-in code',
        text: [
          `Your code for Self Care Routine Planner is ${code}.`,
          `It works once, for ${CODE_MINUTES} minutes.`,
          'If you did not ask for it, you can ignore this message.',
        ].join('\n\n'),
      }),
  };
}

export const terminalMailer = {
  sendCode: async ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`),
};
