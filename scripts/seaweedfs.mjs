import { spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { freePorts } from './freePort.mjs';
import { cachePath, folderWith } from './paths.mjs';

const CACHE = cachePath('seaweedfs');
const BUCKET = 'incident-tests';
const START_SECONDS = 120;

function findOrInstall() {
  const find = () => folderWith('weed', path.join(CACHE, 'bin'));
  if (!find()) {
    const install = ['create', '-qy', '-p', CACHE, '--override-channels', '-c', 'conda-forge', 'seaweedfs'];
    spawnSync('micromamba', install, { stdio: 'inherit' });
  }
  return find();
}

/** It answers some time before it can store anything. */
async function untilWritable(env) {
  const { CreateBucketCommand, PutObjectCommand, S3Client } = await import('@aws-sdk/client-s3');
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';
  const client = new S3Client({
    endpoint: env.S3_ENDPOINT,
    region: 'us-east-1',
    credentials: { accessKeyId: env.S3_ACCESS_KEY_ID, secretAccessKey: env.S3_SECRET_ACCESS_KEY },
    defaultsMode: 'standard',
    forcePathStyle: true,
  });
  const deadline = Date.now() + START_SECONDS * 1000;
  const send = (command) => client.send(command, { abortSignal: AbortSignal.timeout(10_000) });
  for (const command of [
    new CreateBucketCommand({ Bucket: BUCKET }),
    new PutObjectCommand({ Bucket: BUCKET, Key: 'ready', Body: Buffer.alloc(100_000) }),
  ]) {
    for (;;) {
      try {
        await send(command);
        break;
      } catch (cause) {
        if (cause.name === 'BucketAlreadyOwnedByYou') break;
        if (Date.now() > deadline) throw new Error('SeaweedFS did not start', { cause });
        await setTimeout(500);
      }
    }
  }
  client.destroy();
}

/**
 * A throw-away S3 server on loopback, which ends with this process at the latest. Gives the `S3_*` settings for it,
 * or undefined where there is none and none can be installed.
 */
export async function startSeaweedFs() {
  const programs = findOrInstall();
  if (!programs) return undefined;

  const folder = mkdtempSync(path.join(tmpdir(), 'incident-s3-'));
  const credentials = { accessKey: 'tests', secretKey: randomUUID() };
  const identity = { name: 'tests', credentials: [credentials], actions: ['Admin', 'Read', 'Write', 'List'] };
  writeFileSync(path.join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const portNames = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [
    `${part}.port`,
    `${part}.port.grpc`,
  ]);
  const ports = await freePorts(portNames.length);
  const options = Object.entries({
    ...Object.fromEntries(portNames.map((name, index) => [name, ports[index]])),
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 256,
    'volume.max': 32,
    'filer.localSocket': path.join(folder, 'filer.sock'),
    s3: true,
    's3.config': 's3.json',
    's3.localSocket': path.join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  }).map(([name, value]) => `-${name}=${value}`);
  const server = spawn(path.join(programs, 'weed'), ['-logtostderr', 'server', ...options], {
    cwd: folder,
    env: {},
    stdio: 'ignore',
  });

  function stop() {
    process.off('exit', stop);
    server.kill('SIGKILL');
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  }
  process.on('exit', stop);

  const env = {
    S3_ENDPOINT: `http://127.0.0.1:${ports[0]}`,
    S3_BUCKET: BUCKET,
    S3_ACCESS_KEY_ID: credentials.accessKey,
    S3_SECRET_ACCESS_KEY: credentials.secretKey,
  };
  await untilWritable(env);
  return { env, stop };
}
