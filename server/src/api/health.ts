import {Router} from 'express';
import type {Services} from '../features/common/context';

export function createHealthRouter({db}: Services): Router {
  return Router()
    .get('/live', (_request, response) => {
      response.json({status: 'ok'});
    })
    .get('/ready', async (_request, response) => {
      try {
        await db.raw('select 1');
        response.json({status: 'ok'});
      } catch {
        response.status(503).json({status: 'database_unavailable'});
      }
    });
}
