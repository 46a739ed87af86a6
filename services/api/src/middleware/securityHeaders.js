const SELF = "'self'";

/** The options of helmet. Its defaults would upgrade requests to https, which 127.0.0.1 lacks. */
export const securityHeaders = (publicUrl) => ({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      scriptSrc: [SELF, "'unsafe-eval'"], // ajv compiles schemas with new Function.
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
  strictTransportSecurity: Boolean(publicUrl?.startsWith('https:')) && { includeSubDomains: false },
});
