import { createScratchDatabase, dropDatabaseWithCopies } from '../../dev/databases.js';

/** Migrates one database for the whole run. Each test file copies it. */
export default async function setUpTemplateDatabase(project) {
  const templateUrl = await createScratchDatabase();
  project.provide('templateUrl', templateUrl);
  return () => dropDatabaseWithCopies(templateUrl);
}
