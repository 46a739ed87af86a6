// A server that was given no mailer or stores prints codes and gives subscriptions away, but only to
// whoever calls it directly. Someone may put a proxy or a tunnel in front without telling it.
import { LOCAL_STORES } from './billing.js';
import { terminalMailer } from './mailers.js';
import { isLoopback } from './network.js';

const PROXY_HEADER = /^(forwarded|via|x-forwarded-.*|.*-(real|client|connecting)-ip)$/;

const isForwarded = ({ headers, raw }) =>
  // Left to its defaults, nginx adds no header, but it speaks HTTP/1.0, as no browser or phone does.
  raw.httpVersion === '1.0' || Object.keys(headers).some((name) => PROXY_HEADER.test(name));

const isLocal = (request) =>
  !isForwarded(request) &&
  (isLoopback(request.hostname) || request.hostname === request.server.localHost);

export const storesFor = (request) =>
  request.server.stores ?? (isLocal(request) ? LOCAL_STORES : {});

async function refuseToSend() {
  throw Object.assign(new Error('There is no mail server.'), { code: 'SMTP_URL_NOT_SET' });
}

const NO_MAILER = { sendCode: refuseToSend, sendEmailChanged: refuseToSend };

export const mailerFor = (request) =>
  request.server.mailer ?? (isLocal(request) ? terminalMailer : NO_MAILER);
