// npm runs this after every install in a checkout, and also before it packs: for `npm pack`, and for an install
// from a git URL, where it runs no other script. Only packing needs a build.
import { realpathSync } from 'node:fs';
import { buildIfStale, installIfStale } from './freshness.mjs';
import { fromRoot } from './paths.mjs';

const { npm_command: command, npm_config_local_prefix: project = fromRoot() } = process.env;
const forAnotherProject = realpathSync(project) !== realpathSync(fromRoot());

if (forAnotherProject || command === 'pack' || command === 'publish') {
  installIfStale();
  buildIfStale();
}
