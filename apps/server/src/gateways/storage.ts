import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';

const S3_CONNECTION_TIMEOUT_MS = 2000;
const S3_IDLE_TIMEOUT_MS = 4000;
const S3_MAX_ATTEMPT_COUNT = 2;

interface S3Settings {
  bucket: string;
  region: string;
  /** Omitted for Amazon S3. */
  endpoint: string | undefined;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

export function createLocalStorage(mediaDirectory: string): Disk {
  return new Disk(new FSDriver({ location: mediaDirectory, visibility: 'private' }));
}

/** The bucket stays private: the server serves every file. */
export async function createS3Storage(settings: S3Settings): Promise<Disk> {
  // Imported on demand, because the AWS SDK is slow to load.
  const { S3Driver } = await import('flydrive/drivers/s3');
  const driver = new S3Driver({
    ...settings,
    visibility: 'private',
    supportsACL: false,
    forcePathStyle: settings.endpoint !== undefined,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    maxAttempts: S3_MAX_ATTEMPT_COUNT,
    requestHandler: { connectionTimeout: S3_CONNECTION_TIMEOUT_MS, socketTimeout: S3_IDLE_TIMEOUT_MS },
  });
  return new Disk(driver);
}
