export function createHealthRoutes({ pool }) {
  return {
    async getHealth(_request, response) {
      await pool.query('SELECT 1');
      response.status(204).end();
    },
  };
}
