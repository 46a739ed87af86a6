import { extname, relative, resolve } from 'node:path';
import serveStatic from '@fastify/static';

// Expo puts a hash of its content in the name of each file in these folders.
const HASHED = /^(_expo|assets)[\\/]/;

export function serveWebApp(server, folder) {
  const root = resolve(folder);
  return server.register(serveStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    setHeaders: (reply, path) =>
      reply.header(
        'cache-control',
        HASHED.test(relative(root, path)) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
}

/** Whether a request that matches no route or file is for one of the app's own screens. */
export function asksForScreen({ method, url, headers: { accept = '*/*' } }) {
  if (method !== 'GET' && method !== 'HEAD') return false;
  // A share id that is too long or has a slash matches no route, and is still the API's to refuse.
  if (url.startsWith('/shares/')) return false;
  // Link previews and curl accept anything, but so does a browser that asks for a missing script.
  return accept.includes('text/html') || (accept === '*/*' && !extname(url.split('?')[0]));
}
