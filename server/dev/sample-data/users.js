import { randomUUID } from 'node:crypto';
import { SAMPLE_EMAILS } from './logins.js';
import { insertRow, insertSampleNotification } from './rows.js';
import { addDelay, subtractAge } from './times.js';

// `key` is the decision's key in content/. The last decision that a user has sets their status.
const DECISIONS = [
  { key: 'rejection', status: 'rejected', action: 'applicant_rejected', outcome: 'rejected' },
  { key: 'approval', status: 'verified', action: 'applicant_approved', outcome: 'approved' },
  { key: 'promotion', status: 'verified', action: 'moderator_promoted' },
  { key: 'recheck', status: 'verified', action: 'registration_confirmed' },
  { key: 'suspension', status: 'suspended', action: 'user_suspended' },
];

async function insertDecision({ db, userIds }, { userId, registeredAt }, decision) {
  const { action, outcome, moderator, delay, reason } = decision;
  const id = randomUUID();
  const event = {
    target_type: 'user',
    target_id: userId,
    created_at: addDelay(registeredAt, delay),
  };

  await insertRow(db, 'audit_events', { ...event, id, action, moderator_id: userIds[moderator] });
  if (reason) {
    await insertRow(db, 'audit_reasons', { audit_event_id: id, user_id: userId, reason });
  }
  if (outcome) {
    await insertSampleNotification(db, {
      ...event,
      user_id: userId,
      kind: 'verification',
      outcome,
    });
  }
}

export async function insertSampleUser(context, user) {
  const userId = context.userIds[user.key];
  const registeredAt = subtractAge(user.age);
  const decisions = DECISIONS.filter(({ key }) => user[key]);
  const verification = user.recheck ?? user.approval ?? user.promotion;

  await insertRow(context.db, 'users', {
    id: userId,
    name: user.name,
    verified_name: verification && (user.verifiedName ?? user.name),
    registration_checked_at: verification && addDelay(registeredAt, verification.delay),
    email: user.login ? SAMPLE_EMAILS[user.login] : user.email,
    email_confirmed: user.emailConfirmed ?? true,
    password_hash: context.passwordHash,
    profession: user.profession,
    regulator: user.regulator,
    regulator_name: user.regulatorName,
    registration_number: user.registrationNumber,
    care_setting: user.careSetting,
    specialty: user.specialty,
    status: decisions.at(-1)?.status,
    role: user.promotion ? 'moderator' : 'member',
    reject_reason: user.rejection?.reason,
    suspension_reason: user.suspension?.reason,
    disclaimer_accepted_at: registeredAt,
    applied_at: registeredAt,
    created_at: registeredAt,
  });
  for (const decision of decisions) {
    await insertDecision(context, { userId, registeredAt }, { ...decision, ...user[decision.key] });
  }
}

export async function insertSampleBlocks({ db, userIds }, { key, blocks = [] }) {
  for (const { user, age } of blocks) {
    await insertRow(db, 'blocks', {
      blocker_id: userIds[key],
      blocked_id: userIds[user],
      created_at: subtractAge(age),
    });
  }
}
