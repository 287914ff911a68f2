import { listSuggestions } from './activity.repository.js';
import { exportCpdLog, RENDER_TIMEOUT_MS } from './export.service.js';
import {
  createCpdRecord,
  deleteCpdRecord,
  getCpdEvidence,
  getCpdRecord,
  listCpdRecords,
  updateCpdRecord,
} from './records.service.js';

export function createCpdRoutes({ pool }) {
  return {
    async listCpdRecords({ query: params, user }, response) {
      response.json(await listCpdRecords(pool, { ...params, userId: user.id }));
    },

    async createCpdRecord({ body, user }, response) {
      const { record, isCreated } = await createCpdRecord(pool, { userId: user.id, input: body });
      response.status(isCreated ? 201 : 200).json(record);
    },

    async getCpdRecord({ params, user }, response) {
      response.json(await getCpdRecord(pool, { recordId: params.id, userId: user.id }));
    },

    async updateCpdRecord({ params, body, user }, response) {
      response.json(
        await updateCpdRecord(pool, { recordId: params.id, userId: user.id, input: body }),
      );
    },

    async deleteCpdRecord({ params, user }, response) {
      await deleteCpdRecord(pool, { recordId: params.id, userId: user.id });
      response.status(204).end();
    },

    async listCpdSuggestions({ user }, response) {
      response.json({ items: await listSuggestions(pool, user.id) });
    },

    async getCpdEvidence({ params, user }, response) {
      response.json({ evidence: await getCpdEvidence(pool, { ...params, userId: user.id }) });
    },

    async exportCpdLog({ query: params, user }, response) {
      // The socket is idle during rendering, which can exceed an export's default stall timeout.
      response.setTimeout(RENDER_TIMEOUT_MS);
      const content = await exportCpdLog(pool, { ...params, userId: user.id });
      response.attachment('cpd-log.pdf').send(content);
    },
  };
}
