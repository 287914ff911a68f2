import { describe, expect, it } from 'vitest';
import { listOperationCases, requestOperation } from '../support/operations.js';
import { createResolvedQuery } from '../support/queries.js';
import { createReportTarget, reportTarget, requestDecision } from '../support/reports.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createModerator } from '../support/users.js';

setUpTestServer();

function listUrlParameterNames({ parameters }) {
  return parameters.filter((parameter) => parameter.in === 'query').map(({ name }) => name);
}

describe('empty URL parameters', () => {
  it.each(listOperationCases((operation) => listUrlParameterNames(operation).length > 0))(
    'are the same as absent ones for %s',
    async (_route, operation) => {
      const agent = requestAs(await createModerator());
      const { query, adviser } = await createResolvedQuery();
      const row = operation.path.includes('/users/') ? adviser : query;
      const params = Object.fromEntries(listUrlParameterNames(operation).map((name) => [name, '']));
      const expectedResponse = await requestOperation(agent, operation, row).expect(200);

      const response = await requestOperation(agent, operation, row).query(params);

      expect(response.body).toEqual(expectedResponse.body);
    },
  );
});

describe('an empty optional body', () => {
  it.each(['application/json', 'application/x-www-form-urlencoded'])(
    'is accepted with the content type %s',
    async (contentType) => {
      const target = await createReportTarget('hub');
      await reportTarget(target);
      const removal = { moderator: await createModerator(), decision: 'remove' };

      const response = await requestDecision(target, removal).type(contentType);

      expect(response.status).toBe(204);
    },
  );
});
