import type { Readable } from 'node:stream';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  ListObjectsV2Command,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { explainAs } from '../operatorError';
import type { S3Settings } from '../settings';
import type { FileStore } from './fileStore';

export async function openS3Store(settings: S3Settings): Promise<FileStore> {
  // The SDK is pinned to a release that runs on Node 20, so its notice about later ones is only noise in the log.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';
  // Address and keys are always given, so the SDK never looks for others in the environment or on the network.
  const client = new S3Client({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    credentials: { accessKeyId: settings.S3_ACCESS_KEY_ID, secretAccessKey: settings.S3_SECRET_ACCESS_KEY },
    defaultsMode: 'standard',
    forcePathStyle: settings.S3_ADDRESSING === 'path',
    // Many S3 servers refuse the SDK's newer checksums. The signature covers the content already.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 5000, socketTimeout: 30_000 },
  });
  const { S3_BUCKET: Bucket, S3_PREFIX: Prefix } = settings;
  const objectOf = (key: string) => ({ Bucket, Key: Prefix + key });

  // Listing is the check because a key that may not list is also told "forbidden" for a file that is not there.
  await client
    .send(new ListObjectsV2Command({ Bucket, Prefix, MaxKeys: 1 }))
    .catch(explainAs(`Settings S3_*: cannot use the bucket ${Bucket}`));

  return {
    async put(key, bytes) {
      await client.send(new PutObjectCommand({ ...objectOf(key), Body: bytes }));
    },

    async open(key) {
      try {
        return (await client.send(new GetObjectCommand(objectOf(key)))).Body as Readable;
      } catch (error) {
        if (error instanceof NoSuchKey) return undefined;
        throw error;
      }
    },

    async sizes() {
      const sizes = new Map<string, number>();
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket, Prefix })) {
        for (const { Key = '', Size = 0 } of Contents) sizes.set(Key.slice(Prefix.length), Size);
      }
      return sizes;
    },

    async remove(key) {
      await client.send(new DeleteObjectCommand(objectOf(key)));
    },
  };
}
