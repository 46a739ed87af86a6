import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import { checkHealth } from '../controllers/health.controller.js';
import { getLegalLinks } from '../controllers/legal.controller.js';
import { explainEndedSession, requireSession } from '../middleware/requireSession.js';
import { tidyBody, validatorFor } from '../middleware/validation.js';
import { accountRoutes } from './account.js';
import { authRoutes } from './auth.js';
import { route } from './route.js';
import { shareRoutes } from './shares.js';
import { syncRoutes } from './sync.js';

export const ROUTES = [
  route('GET /health', checkHealth, {
    summary: 'Answer 200 while the database takes writes',
    open: true,
  }),
  route('GET /legal', getLegalLinks, {
    summary: "Read the host's privacy and terms links",
    open: true,
  }),
  ...authRoutes,
  ...accountRoutes,
  ...syncRoutes,
  ...shareRoutes,
];

const OPENAPI = {
  info: {
    title: 'Self Care Routine Planner',
    version: '2.0.0',
    description: 'A reply is { success: true, data } or { success: false, code, message }.',
  },
  components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
  security: [{ session: [] }],
};

export async function apiRoutes(api) {
  await api.register(swagger, { openapi: OPENAPI });
  // The threshold leaves out the small replies, among them all that carry a token.
  await api.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,
    globalDecompression: false,
  });
  api.removeContentTypeParser('text/plain');
  api.setValidatorCompiler(validatorFor);
  api.setErrorHandler(explainEndedSession);
  api.decorateRequest('user', null);
  api.decorateRequest('session', null);

  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  // Checked once the body has arrived, since the session may end during a slow upload.
  api.addHook('preValidation', requireSession);
  api.addHook('preValidation', tidyBody);
  api.addHook('preSerialization', async (request, reply, payload) =>
    reply.statusCode < 400 ? { success: true, data: payload } : payload,
  );

  for (const options of ROUTES) api.route(options);
  // Sent as text, so that tools get the document itself and not our envelope.
  api.get('/openapi.json', { config: { open: true }, schema: { hide: true } }, (request, reply) =>
    reply.type('application/json').send(JSON.stringify(api.swagger())),
  );
}
