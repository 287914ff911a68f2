import { deleteAccount } from '../../src/modules/account/account.service.js';
import {
  approveApplicant,
  rejectApplicant,
} from '../../src/modules/applicants/applicants.service.js';
import { registerUser } from '../../src/modules/auth/auth.service.js';
import { markEmailConfirmed } from '../../src/modules/auth/credentials.repository.js';
import { blockUser } from '../../src/modules/blocks/blocks.service.js';
import { promoteModerator } from '../../src/modules/members/roles.service.js';
import { suspendUser } from '../../src/modules/members/suspensions.service.js';
import { SAMPLE_EMAILS, SAMPLE_PASSWORD } from './logins.js';

const SERVICES_BY_DECISION = {
  approval: approveApplicant,
  rejection: rejectApplicant,
  suspension: suspendUser,
};

async function registerSampleUser(pool, { login, emailConfirmed = true, ...fields }) {
  const email = login ? SAMPLE_EMAILS[login] : fields.email;
  const { user } = await registerUser(pool, { ...fields, email, password: SAMPLE_PASSWORD });
  if (emailConfirmed) {
    await markEmailConfirmed(pool, user.id);
  }
  return user.id;
}

function scheduleDecisions({ pool, timeline, userIds }, user, registrationEvent) {
  for (const [decisionName, applyDecision] of Object.entries(SERVICES_BY_DECISION)) {
    if (!user[decisionName]) {
      continue;
    }
    const { moderator, delay, reason } = user[decisionName];
    timeline.scheduleAfter(registrationEvent, delay, () =>
      applyDecision(pool, {
        userId: userIds[user.key],
        moderatorId: userIds[moderator],
        input: { applicationVersion: 1, reason },
      }),
    );
  }
}

export function scheduleUser(context, user) {
  const { pool, timeline, userIds } = context;
  const { key, promotion, deletion, blocks = [] } = user;

  const event = timeline.scheduleAtAge(user.age, async () => {
    userIds[key] = await registerSampleUser(pool, user);
  });
  scheduleDecisions(context, user, event);
  if (promotion) {
    timeline.scheduleAfter(event, promotion.delay, () => promoteModerator(pool, userIds[key]));
  }
  if (deletion) {
    timeline.scheduleAfter(event, deletion.delay, () => deleteAccount(pool, userIds[key]));
  }
  for (const block of blocks) {
    timeline.scheduleAtAge(block.age, () =>
      blockUser(pool, { blockerId: userIds[key], blockedId: userIds[block.user] }),
    );
  }
}
