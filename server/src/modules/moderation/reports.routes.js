import { dismissReports, removeTarget } from './decisions.service.js';
import { listReportedTargets } from './report-cases.service.js';
import { createReport } from './reports.service.js';

export function createReportRoutes({ pool }) {
  return {
    async createReport({ body, user }, response) {
      const { report, isCreated } = await createReport(pool, { reporterId: user.id, input: body });
      response.status(isCreated ? 201 : 200).json(report);
    },

    async listReportedTargets({ query: { cursor }, user }, response) {
      response.json(await listReportedTargets(pool, { moderatorId: user.id, cursor }));
    },

    async dismissReports({ params, body = {}, user }, response) {
      await dismissReports(pool, { target: params, moderatorId: user.id, input: body });
      response.status(204).end();
    },

    async removeReportedTarget({ params, body = {}, user }, response) {
      await removeTarget(pool, { target: params, moderatorId: user.id, input: body });
      response.status(204).end();
    },
  };
}
