import helmet from 'helmet';

const SELF = "'self'";

/** An onRequest hook. helmet is set up once here; its Fastify plugin does so for every request. */
export function securityHeaders(publicUrl) {
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false, // They would upgrade requests to https, which a local run lacks.
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF],
        styleSrc: [SELF, "'unsafe-inline'"], // react-native-web writes its styles inline.
        imgSrc: [SELF, 'data:', 'blob:'],
        fontSrc: [SELF, 'data:'],
        connectSrc: [SELF, 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
    referrerPolicy: { policy: 'no-referrer' },
    strictTransportSecurity: Boolean(publicUrl?.startsWith('https:')) && {
      includeSubDomains: false,
    },
  });
  return (request, reply, done) => setHeaders(request.raw, reply.raw, done);
}
