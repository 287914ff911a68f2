import { approveApplicant, listApplicants, rejectApplicant } from './applicants.service.js';

export function createApplicantRoutes({ pool }) {
  return {
    async listApplicants({ query: params }, response) {
      response.json(await listApplicants(pool, params));
    },

    async approveApplicant({ params, body, user }, response) {
      const decision = { userId: params.id, moderatorId: user.id, input: body };
      response.json(await approveApplicant(pool, decision));
    },

    async rejectApplicant({ params, body, user }, response) {
      const decision = { userId: params.id, moderatorId: user.id, input: body };
      response.json(await rejectApplicant(pool, decision));
    },
  };
}
