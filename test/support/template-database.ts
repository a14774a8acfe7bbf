import { createMigratedDatabase, dropDatabase } from '../../dev/postgres.ts';

/** Global setup: migrates one database, which every test then clones. Returns the teardown. */
export default async function createTemplateDatabase() {
  const template = await createMigratedDatabase();
  process.env.TEMPLATE_DATABASE_NAME = template.name;
  return () => dropDatabase(template.name);
}
