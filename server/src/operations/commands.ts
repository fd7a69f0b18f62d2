import path from 'node:path';
import type { Command } from 'commander';
import { resetLinkForEmail } from '../accounts/resetLinks';
import { openServices } from '../services';
import { readSettings } from '../settings';
import { markRestore } from '../sync/restore';
import { backUp } from './backup';
import { requireEmbeddedStore, withDatabase, type FileCount } from './embedded';
import { moveToPostgres, moveToS3 } from './move';
import { restore } from './restore';

const afterRestore = `Everyone signs in again, and devices send back what the backup lacks.
Recheck members, invites, API keys, webhooks and share links: a revocation may have been undone.`;

/** The work is done, but a scheduler should still draw attention to it. */
function warnOfMissing({ missing }: FileCount) {
  if (missing === 0) return;
  console.error(
    `Files that the database names, but that were not found: ${missing}. Check DATA_DIR and S3_*.`,
  );
  process.exitCode = 2;
}

/** For a command that makes no sense on a store that is not there yet. */
function settingsOfExistingStore() {
  const settings = readSettings(process.env);
  if (!settings.DATABASE_URL) requireEmbeddedStore(settings);
  return settings;
}

export function addStoreCommands(program: Command) {
  program
    .command('backup <file>')
    .description('write the embedded database and the media to one .tar.gz; the server may be running')
    .action(async (file: string) => {
      const count = await backUp(readSettings(process.env), path.resolve(file));
      console.log(`Backed up the database and the media to ${file}. Files: ${count.files}.`);
      warnOfMissing(count);
    });

  program
    .command('restore <file>')
    .description('put a backup in place of the embedded store; stop the server first')
    .action(async (file: string) => {
      const { createdAt, files, replaced } = await restore(readSettings(process.env), path.resolve(file));
      console.log(`Restored the backup of ${createdAt}. Files: ${files}.`);
      if (replaced)
        console.log(`The store that it replaced is in ${replaced}. Delete that once all is well.`);
      console.log(afterRestore);
    });

  program
    .command('mark-restore')
    .description('after a restore by other means, such as pg_restore: have devices send back what was lost')
    .action(async () => {
      await withDatabase(settingsOfExistingStore(), markRestore);
      console.log(`Restore marked. ${afterRestore}`);
    });

  program
    .command('reset-password <email>')
    .description('print a link with which that member chooses a new password')
    .action(async (email: string) => {
      const services = await openServices(settingsOfExistingStore());
      const { url, expiresAt, localOnly } = await resetLinkForEmail(services, email).finally(services.close);
      console.log(`${url}\nThis link works once, until ${expiresAt}.`);
      if (localOnly)
        console.log('It opens on this machine only. For others, set PUBLIC_URL as the server has it.');
    });

  program
    .command('move-to-postgres')
    .description('copy the embedded store to DATABASE_URL, and its media to S3 if set; stop the server first')
    .action(async () => {
      const { rows, media } = await moveToPostgres(readSettings(process.env));
      console.log(`Copied ${rows} rows to PostgreSQL. Start the server with these settings.`);
      console.log(media ? `Files copied to S3: ${media.files}.` : 'The media stay in DATA_DIR.');
      if (media) warnOfMissing(media);
    });

  program
    .command('move-to-s3')
    .description('copy the media in DATA_DIR to the bucket')
    .action(async () => {
      const count = await moveToS3(settingsOfExistingStore());
      console.log(`Files copied to S3: ${count.files}.`);
      warnOfMissing(count);
    });
}
