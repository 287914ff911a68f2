import { beforeEach, describe, expect, it } from 'vitest';
import { requestEntryUpdate } from '../support/databank.js';
import { getIds, listAllItems } from '../support/lists.js';
import { createResolvedQuery } from '../support/queries.js';
import { decideReports, hideTarget, removeTarget } from '../support/reports.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createModerator } from '../support/users.js';

setUpTestServer();

const AVAILABLE = { isInSearch: true, detailStatus: 200, isEntryAvailable: true };
const UNAVAILABLE = { isInSearch: false, detailStatus: 404, isEntryAvailable: false };

describe.each(['query', 'reply'])('an entry whose %s is reported', (targetType) => {
  let moderator;
  let query;
  let target;

  beforeEach(async () => {
    moderator = await createModerator();
    const resolved = await createResolvedQuery();
    query = resolved.query;
    target = { targetType, targetId: resolved[targetType].id };
  });

  async function getAvailability() {
    const results = await listAllItems(moderator, '/databank', { q: query.title });
    const { status } = await requestAs(moderator).get(`/databank/${query.id}`);
    const queryResponse = await requestAs(moderator).get(`/queries/${query.id}`);
    return {
      isInSearch: getIds(results).includes(query.id),
      detailStatus: status,
      isEntryAvailable: queryResponse.ok && queryResponse.body.isEntryAvailable,
    };
  }

  it('is unavailable while reports hide that content', async () => {
    await hideTarget(target);

    expect(await getAvailability()).toEqual(UNAVAILABLE);
  });

  it('is unavailable after removal', async () => {
    await removeTarget(target);

    expect(await getAvailability()).toEqual(UNAVAILABLE);
  });

  it('is available again after dismissal', async () => {
    await hideTarget(target);

    await decideReports(target, { decision: 'dismiss' });

    expect(await getAvailability()).toEqual(AVAILABLE);
  });

  it('stays unavailable after dismissal if a moderator hid the entry', async () => {
    await hideTarget(target);
    await requestEntryUpdate(query.id, { hidden: true });

    await decideReports(target, { decision: 'dismiss' });

    expect(await getAvailability()).toEqual(UNAVAILABLE);
  });
});
