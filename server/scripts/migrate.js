import { upgradeDatabase } from '../src/upgrade.js';
import { runOperatorCommand } from './operator-command.js';

await runOperatorCommand(async ({ config: { databaseUrl }, logger }) => {
  const { migrationNames, indexedCount } = await upgradeDatabase({ databaseUrl, logger });
  const summary =
    migrationNames.map((name) => `Applied ${name}`).join('\n') || 'No pending migrations.';
  return indexedCount > 0 ? `${summary}\nPosts indexed for search: ${indexedCount}` : summary;
});
