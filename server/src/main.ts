#!/usr/bin/env node
import { Command } from 'commander';
import { OperatorError } from './operatorError';
import { startServer } from './server';
import { openServices, type Services } from './services';
import { readSettings } from './settings';
import { markRestore } from './sync/restore';

async function serve() {
  const server = await startServer(readSettings(process.env));
  console.log(`Incident reporting is running at ${server.services.publicUrl()}`);
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void server.close());
}

async function withServices(work: (services: Services) => Promise<void>) {
  const services = await openServices(readSettings(process.env));
  try {
    await work(services);
  } finally {
    await services.close();
  }
}

const program = new Command('incident-server').description(
  'Workplace incident reporting. Settings come from environment variables such as PORT, HOST and DATA_DIR.',
);

program.command('serve', { isDefault: true }).description('serve the API and the web app').action(serve);

program
  .command('mark-restore')
  .description('after putting a backup back: have devices send again what the backup lacks')
  .action(() =>
    withServices(async ({ db }) => {
      await markRestore(db);
      console.log('Restore marked. Everyone signs in again, and devices send back what the backup lacks.');
      console.log('Recheck members, API keys and share links: a revocation may have been undone.');
    }),
  );

// The store holds health data: whatever this process creates is for its owner alone.
process.umask(0o077);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
