import path from 'node:path';
import type { Command } from 'commander';
import { resetLinkForEmail } from '../features/accounts/resetLinks';
import { clearTwoFactorForEmail } from '../features/accounts/twoFactor';
import { holdingsOf, removeOrganisation } from '../features/privacy/removeOrganisation';
import { explainAs, OperatorError } from '../foundation/operatorError';
import { openServices } from '../openServices';
import { readSettings } from '../foundation/settings';
import { markRestore } from '../features/sync/restore';
import { backUp } from './backup';
import { carryOver } from './carryOver';
import { checkStore } from './check';
import { requireEmbeddedStore, withDatabase } from './embedded';
import { moveToPostgres, moveToS3 } from './move';
import { restore } from './restore';

function tellOfRestore(notCarried: readonly string[]) {
  console.log('Everyone signs in again, and devices send back what the backup lacks.');
  for (const line of notCarried) console.log(`${line}.`);
  console.log(
    notCarried.length > 0
      ? 'Recheck members, two-factor sign-in, invites, API keys, webhooks, posters, share links, privacy requests and the retention period: a revocation or an erasure may have been undone.'
      : 'What was erased or revoked since the backup stays so. Recheck members: those who joined since must join again.',
  );
}

/** The work is done, but a scheduler should still draw attention to it. */
function warnOf(damage: readonly string[]) {
  if (damage.length === 0) return;
  for (const line of damage) console.error(`${line}.`);
  console.error(`Found missing or damaged: ${damage.length}. See "Damage" in docs/operating.md.`);
  process.exitCode = 2;
}

/** For a command that makes no sense on a store that is not there yet. */
async function settingsOfExistingStore() {
  const settings = readSettings(process.env);
  if (!settings.DATABASE_URL) await requireEmbeddedStore(settings);
  return settings;
}

export function addStoreCommands(program: Command) {
  program
    .command('check')
    .description('read the whole store, and name what is missing or damaged; the server may be running')
    .action(async () => {
      const damage = await checkStore(readSettings(process.env));
      if (damage.length === 0) console.log('The database, its records and the files are sound.');
      warnOf(damage);
    });

  program
    .command('backup <file>')
    .description('write the embedded database and the media to one .tar.gz; the server may be running')
    .action(async (file: string) => {
      const count = await backUp(readSettings(process.env), path.resolve(file));
      console.log(`Backed up the database and the media to ${file}. Files: ${count.files}.`);
      warnOf(count.damage);
    });

  program
    .command('restore <file>')
    .description('put a backup in place of the embedded store; stop the server first')
    .option('--accept-damage', 'restore it even if some of its records are damaged')
    .option('--as-it-was', 'also bring back what was erased or revoked since')
    .action(async (file: string, options: { acceptDamage?: boolean; asItWas?: boolean }) => {
      const { createdAt, files, replaced, notCarried, damage } = await restore(
        readSettings(process.env),
        path.resolve(file),
        options,
      );
      console.log(`Restored the backup of ${createdAt}. Files: ${files}.`);
      if (replaced)
        console.log(`The store that it replaced is in ${replaced}. Delete that once all is well.`);
      tellOfRestore(notCarried);
      warnOf(damage);
    });

  program
    .command('mark-restore')
    .description('after a restore by other means, such as pg_restore: have devices send back what was lost')
    .option(
      '--replaced <store>',
      'the folder or PostgreSQL database that it replaces, whose erasures and revocations stay',
    )
    .action(async ({ replaced }: { replaced?: string }) => {
      const settings = await settingsOfExistingStore();
      const notCarried = await carryOver(settings, replaced).catch(
        explainAs('Cannot read the replaced store'),
      );
      await withDatabase(settings, markRestore);
      console.log('Restore marked.');
      tellOfRestore(notCarried);
    });

  program
    .command('reset-password <email>')
    .description('print a link with which that member chooses a new password')
    .action(async (email: string) => {
      const services = await openServices(await settingsOfExistingStore());
      const { url, expiresAt, localOnly } = await resetLinkForEmail(services, email).finally(services.close);
      console.log(`${url}\nThis link works once, until ${expiresAt}.`);
      if (localOnly)
        console.log('It opens on this machine only. For others, set PUBLIC_URL as the server has it.');
    });

  program
    .command('clear-two-factor <email>')
    .description('let that member sign in with their password alone, and end their sign-ins')
    .action(async (email: string) => {
      const services = await openServices(await settingsOfExistingStore());
      await clearTwoFactorForEmail(services, email).finally(services.close);
      console.log(
        `Two-factor sign-in is cleared for ${email}. They can sign in with their password, and set it up again.`,
      );
    });

  program
    .command('remove-organisation <id-or-email>')
    .description(
      "show what an organisation holds, found by its id or a member's address; with --confirm, remove it all",
    )
    .option('--confirm <name>', "the organisation's name")
    .action(async (which: string, { confirm }: { confirm?: string }) => {
      const services = await openServices(await settingsOfExistingStore());
      try {
        const { id, name, members, incidents, files } = await holdingsOf(services.db, which);
        console.log(
          `${JSON.stringify(name)} (${id}). Members: ${members}. Incidents: ${incidents}. Files: ${files}.`,
        );
        if (confirm === undefined)
          return console.log(
            'Nothing was removed. To remove all of it for good, add --confirm with its name.',
          );
        if (confirm !== name) throw new OperatorError('That is not its name. Nothing was removed.');
        const left = await removeOrganisation(services, id);
        console.log(
          'Removed. Its devices clear themselves at their next contact. Older backups still hold it.',
        );
        if (left > 0) console.log(`Files that the server will go on trying to remove: ${left}.`);
      } finally {
        await services.close();
      }
    });

  program
    .command('move-to-postgres')
    .description('copy the embedded store to DATABASE_URL, and its media to S3 if set; stop the server first')
    .action(async () => {
      const { rows, media } = await moveToPostgres(readSettings(process.env));
      console.log(`Copied ${rows} rows to PostgreSQL. Start the server with these settings.`);
      console.log(media ? `Files copied to S3: ${media.files}.` : 'The media stay in DATA_DIR.');
      if (media) warnOf(media.damage);
    });

  program
    .command('move-to-s3')
    .description('copy the media in DATA_DIR to the bucket')
    .action(async () => {
      const count = await moveToS3(await settingsOfExistingStore());
      console.log(`Files copied to S3: ${count.files}.`);
      warnOf(count.damage);
    });
}
