import ipaddr from 'ipaddr.js';

/** Where a request comes from. One IPv6 connection has a whole /64, so that counts as one address. */
export function networkOf({ ip = '' }) {
  // A proxy may report something else, such as "unknown".
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return String(address.kind() === 'ipv4' ? address : address.parts.slice(0, 4));
}

export const isLoopback = (host) => /^((.+\.)?localhost|\[::1]|::1|127(\.\d{1,3}){3})$/i.test(host);

/** The random key by which a device is known again, if it has sent one. */
export const deviceKeyOf = ({ headers }) => /^[\w-]{32,64}$/.exec(headers['device-key'] ?? '')?.[0];
