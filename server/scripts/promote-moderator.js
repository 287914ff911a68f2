import { promoteModerator } from '../src/modules/moderation/roles.service.js';
import { runUserCommand } from './user-command.js';

await runUserCommand('promote-moderator', async (pool, { id, email }) => {
  const isChanged = await promoteModerator(pool, id);
  return isChanged ? `${email} is now a verified moderator.` : `${email} is already a moderator.`;
});
