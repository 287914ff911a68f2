import { randomUUID } from 'node:crypto';
import { curateEntry } from '../../src/modules/databank/curation.service.js';
import { createEndorsement } from '../../src/modules/endorsements/endorsements.service.js';
import { acceptReply } from '../../src/modules/queries/acceptance.service.js';
import { createReply, updateReply } from '../../src/modules/replies/replies.service.js';
import { scheduleBookmarks, scheduleReports } from './target-events.js';

function scheduleAcceptance(context, reply, { replyEvent, replyId, queryId, queryAuthor }) {
  const { pool, timeline, userIds } = context;
  const { delay, hiding } = reply.acceptance;
  const replyVersion = reply.edit ? 2 : 1;
  const target = { targetType: 'databank', targetId: queryId };

  const event = timeline.scheduleAfter(replyEvent, delay, () =>
    acceptReply(pool, { queryId, userId: userIds[queryAuthor], replyId, replyVersion }),
  );
  scheduleBookmarks(context, reply.acceptance, { event, target });
  if (hiding) {
    timeline.scheduleAfter(event, hiding.delay, () =>
      curateEntry(pool, {
        entryId: queryId,
        moderatorId: userIds[hiding.moderator],
        input: { hidden: true },
      }),
    );
  }
}

export function scheduleReply(context, reply, { queryEvent, queryId, queryAuthor }) {
  const { pool, timeline, userIds } = context;
  const { author, body, edit, endorsedBy = [] } = reply;
  const replyId = randomUUID();

  const event = timeline.scheduleAfter(queryEvent, reply.delay, () =>
    createReply(pool, { queryId, authorId: userIds[author], input: { id: replyId, body } }),
  );
  if (edit) {
    timeline.scheduleAfter(event, edit.delay, () =>
      updateReply(pool, { replyId, userId: userIds[author], input: { body: edit.body } }),
    );
  }
  for (const userKey of endorsedBy) {
    timeline.scheduleAfter(event, '20m', () =>
      createEndorsement(pool, { replyId, userId: userIds[userKey] }),
    );
  }
  if (reply.acceptance) {
    scheduleAcceptance(context, reply, { replyEvent: event, replyId, queryId, queryAuthor });
  }
  scheduleReports(context, reply, { event, target: { targetType: 'reply', targetId: replyId } });
}
