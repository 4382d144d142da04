import { raw, Router } from 'express';
import { buildSampleFeed } from './sample-calendars.js';

/** Serves `sample.ics`, and any feed that was uploaded with PUT. */
export function createFeedRoutes(): Router {
  const router = Router();
  const feedsByName = new Map<string, unknown>();

  router.get('/sample.ics', (_request, response) => response.type('ics').send(buildSampleFeed()));

  router.get('/:name', ({ params: { name } }, response) => {
    if (feedsByName.has(name)) response.type('ics').send(feedsByName.get(name));
    else response.sendStatus(404);
  });

  router.put('/:name', raw({ type: () => true, limit: '20mb' }), (request, response) => {
    feedsByName.set(request.params.name, request.body);
    response.sendStatus(204);
  });

  return router;
}
