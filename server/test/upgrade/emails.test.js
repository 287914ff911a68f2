import { expect, it } from 'vitest';
import { migrateDatabase } from '../../src/db/migrations.js';
import { executeSqlOn } from '../support/databases.js';
import { silentLogger } from '../support/loggers.js';
import { setUpTestServer } from '../support/server.js';
import { restoreVersion1Database, signInVersion1User } from '../support/version-1.js';

// Each pair of version 1 accounts has the same foldApostrophes(email).
const COLLIDING_ACCOUNTS = [
  ["o'neill@example.org", 'Amara Okafor'],
  ['o’neill@example.org', 'Ben Carter'],
  ['d’arcy@example.org', 'Morag Stewart'],
  ['d‘arcy@example.org', 'Nia Pritchard'],
];

async function createDatabaseWithCollisions() {
  const databaseUrl = await restoreVersion1Database();
  for (const [email, name] of COLLIDING_ACCOUNTS) {
    await executeSqlOn(databaseUrl, `UPDATE users SET email = $$${email}$$ WHERE name = '${name}'`);
  }
  await migrateDatabase({ databaseUrl, logger: silentLogger });
  return databaseUrl;
}

setUpTestServer({ createDatabase: createDatabaseWithCollisions });

it.each(['s.o’dowd@example.org', "s.o'dowd@example.org"])(
  'signs in to an account that was stored with a curly apostrophe as %s',
  async (email) => {
    expect(await signInVersion1User(email)).toMatchObject({
      name: 'Siân O’Dowd',
      email: "s.o'dowd@example.org",
    });
  },
);

it.each(COLLIDING_ACCOUNTS)(
  'signs in to the same account as before with %s',
  async (email, name) => {
    expect(await signInVersion1User(email)).toMatchObject({ name });
  },
);
