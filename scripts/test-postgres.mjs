// Runs the server's tests, the sync simulation included, on PostgreSQL with files on S3. Arguments go to vitest.
import { run } from './freshness.mjs';
import { startPostgres } from './postgres.mjs';
import { startSeaweedFs } from './seaweedfs.mjs';

// Exiting is what stops the two servers.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));

const postgres = await startPostgres();
if (!postgres) {
  console.warn(
    'SKIPPED: the tests on PostgreSQL and S3. Install PostgreSQL (`sudo apt-get install postgresql`).',
  );
  process.exit(process.env.CI ? 1 : 0);
}
const s3 = await startSeaweedFs();
if (!s3) console.warn('SKIPPED: the tests on S3. Put micromamba, or SeaweedFS itself (`weed`), on the PATH.');

console.log(`Testing the server on PostgreSQL, with files on ${s3 ? 'S3' : 'disk'}`);
run(
  process.execPath,
  ['node_modules/vitest/vitest.mjs', 'run', '--project', 'server', ...process.argv.slice(2)],
  {
    env: {
      ...process.env,
      TEST_DATABASE_URL: postgres.url,
      TEST_POSTGRES_PROGRAMS: postgres.programs,
      TEST_S3: s3 && JSON.stringify(s3.env),
    },
  },
);
process.exit(0);
