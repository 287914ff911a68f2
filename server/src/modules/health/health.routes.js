import { assertDatabaseWritable } from './health.repository.js';

export function createHealthRoutes({ pool }) {
  return {
    async getHealth(_request, response) {
      await assertDatabaseWritable(pool);
      response.status(204).end();
    },
  };
}
