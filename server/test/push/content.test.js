import { describe, expect, it } from 'vitest';
import { requestApproval, requestRejection } from '../support/applicants.js';
import { createUserWithDevice, registerDevice } from '../support/devices.js';
import { listNotifications } from '../support/notifications.js';
import { setUpPushServer } from '../support/push.js';
import { createAnsweredQuery, createResolvedQuery } from '../support/queries.js';
import { createReportTarget, removeTarget } from '../support/reports.js';
import { createUser } from '../support/users.js';

const { listSentPushes } = setUpPushServer();

describe('the content of a push', () => {
  it('has no name or clinical text for a reply', async () => {
    const author = await createUserWithDevice();

    const { query, reply } = await createAnsweredQuery(author);

    const { items } = await listNotifications(author);
    expect(await listSentPushes()).toEqual([
      {
        token: author.deviceToken,
        platform: 'ios',
        title: 'Conferwell',
        message: 'A member replied to your query',
        collapseId: `reply:${query.id}`,
        channelId: 'default',
        isSilent: false,
        data: {
          notificationId: items[0].id,
          userId: author.id,
          targetType: 'query',
          targetId: query.id,
          replyId: reply.id,
        },
      },
    ]);
  });

  it('targets the Data Bank entry for accepted advice', async () => {
    const { query } = await createResolvedQuery({ adviser: await createUserWithDevice() });

    expect(await listSentPushes()).toMatchObject([
      { message: 'Your advice was accepted', data: { targetType: 'databank', targetId: query.id } },
    ]);
  });

  it.each([
    ['You’re verified', requestApproval],
    ['Your application wasn’t approved', requestRejection],
  ])('has the message "%s" for an applicant', async (message, requestApplicantDecision) => {
    const applicant = await createUser();
    await registerDevice(applicant);

    await requestApplicantDecision({ applicant });

    expect(await listSentPushes()).toMatchObject([{ message }]);
  });

  it('has targetType user when the notification has no target', async () => {
    const target = await createReportTarget('reply');
    await registerDevice(target.author);

    await removeTarget(target);

    expect(await listSentPushes()).toMatchObject([
      { data: { targetType: 'user', targetId: target.author.id } },
    ]);
  });
});
