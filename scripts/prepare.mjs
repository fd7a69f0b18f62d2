// npm runs this after every install in a checkout, and also before it packs: for `npm pack`, and for an install
// from a git URL, where it runs no other script. Only packing needs a build.
import { realpathSync } from 'node:fs';
import { buildIfStale, installIfStale } from './freshness.mjs';
import { fromRoot } from './paths.mjs';

const { npm_command: command, npm_config_local_prefix: project = fromRoot() } = process.env;
const forAnotherProject = realpathSync(project) !== realpathSync(fromRoot());

// Left to go on, npm would install a link to its temporary clone, delete the clone, and report success.
if (process.env.npm_config_global === 'true' && process.env._PACOTE_NO_PREPARE_) {
  console.error(
    'npm cannot build from a git URL with --global. Run `npm pack <git URL>`, and install that tarball.',
  );
  process.exit(1);
}

if (forAnotherProject || command === 'pack' || command === 'publish') {
  installIfStale();
  buildIfStale();
}
