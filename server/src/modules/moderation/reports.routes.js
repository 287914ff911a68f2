import { dismissReports, removeReportedTarget } from './decisions.service.js';
import { listReportedTargets } from './report-queue.repository.js';
import { createReport } from './reports.service.js';

export function createReportRoutes({ pool }) {
  return {
    async createReport({ body, user }, response) {
      const { report, isCreated } = await createReport(pool, { reporterId: user.id, input: body });
      response.status(isCreated ? 201 : 200).json(report);
    },

    async listReportedTargets({ query: { cursor } }, response) {
      response.json(await listReportedTargets(pool, { cursor }));
    },

    async dismissReports({ params, user }, response) {
      await dismissReports(pool, { target: params, moderatorId: user.id });
      response.status(204).end();
    },

    async removeReportedTarget({ params, body, user }, response) {
      await removeReportedTarget(pool, { ...body, target: params, moderatorId: user.id });
      response.status(204).end();
    },
  };
}
