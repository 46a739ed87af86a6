import { fields } from '@selfcare/records';

/** A route needs a session unless it is `open`. */
export function route(methodAndUrl, handler, { summary, body, open = false }) {
  const [method, url] = methodAndUrl.split(' ');
  return {
    method,
    url,
    handler,
    config: { open },
    schema: { summary, ...(body && { body }), ...(open && { security: [] }) },
  };
}

export const bodyOf = (required, optional = {}) =>
  fields.object('The request', { ...required, ...optional }, Object.keys(required));
