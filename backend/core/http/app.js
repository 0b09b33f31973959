import Fastify from 'fastify';
import office from '../../office/index.js';

export async function buildServer(store) {
  const app = Fastify({ trustProxy: store.settings.trustProxy });
  app.decorate('store', store);
  app.get('/api/health', async () => ({ status: 'ok' }));
  await app.register(office, { prefix: '/office', store });
  return app;
}
