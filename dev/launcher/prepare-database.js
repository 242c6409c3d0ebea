import { createDatabase, missingRight, runOnce } from '../server/local-database.js';

const NO_SUCH_DATABASE = '3D000';

const SURVEY = `
  SELECT current_user AS role, current_database() AS name,
    has_schema_privilege(current_schema(), 'CREATE') AS "mayCreateTables",
    has_database_privilege(current_database(), 'CREATE') AS "mayCreateExtensions",
    ARRAY['pg_trgm', 'btree_gin'] <@ ARRAY(SELECT name::text FROM pg_available_extensions) AS "hasExtensions"`;

const lacksIn = ({ role, name, mayCreateTables, mayCreateExtensions, hasExtensions }) =>
  [
    !mayCreateTables &&
      missingRight(
        role,
        `create tables in "${name}"`,
        `psql ${name} -c "GRANT ALL ON SCHEMA public TO \\"${role}\\""`,
      ),
    !mayCreateExtensions &&
      missingRight(
        role,
        `create extensions and schemas in "${name}"`,
        `GRANT CREATE ON DATABASE "${name}" TO "${role}"`,
      ),
    !hasExtensions &&
      'This PostgreSQL server lacks the pg_trgm or btree_gin extension. Install its contrib package.',
  ].filter(Boolean);

/** Makes the database if it is absent. Throws, saying what to do, if the migrations could not run in it. */
export async function prepareDatabase(url) {
  const [survey] = await runOnce(url, SURVEY).catch(async (error) => {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    await createDatabase(url);
    return runOnce(url, SURVEY);
  });
  const lacks = lacksIn(survey);
  if (lacks.length > 0) throw new Error(lacks.join('\n'));
}
