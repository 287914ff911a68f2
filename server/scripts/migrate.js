import { migrateDatabase } from '../src/db/migrations.js';
import { runOperatorCommand } from './operator-command.js';

await runOperatorCommand(async ({ config, logger }) => {
  const names = await migrateDatabase({ databaseUrl: config.databaseUrl, logger });
  return names.map((name) => `Applied ${name}`).join('\n') || 'No pending migrations.';
});
