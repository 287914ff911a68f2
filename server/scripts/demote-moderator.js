import { demoteModerator } from '../src/modules/moderation/roles.service.js';
import { runUserCommand } from './user-command.js';

await runUserCommand('demote-moderator', async (pool, { id, email }) => {
  const isChanged = await demoteModerator(pool, id);
  return isChanged ? `${email} is no longer a moderator.` : `${email} is not a moderator.`;
});
