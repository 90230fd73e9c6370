import { once } from 'node:events';
import { createServer } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import { CreateBucketCommand, ListBucketsCommand, S3Client } from '@aws-sdk/client-s3';
import { SMTPServer } from 'smtp-server';

const S3_BUCKET = 'tebdila-test';
const S3_REGION = 'us-east-1';

/** Creates the test bucket if it is missing, and returns the server's S3 variables. */
export async function prepareBucket() {
  const { S3_ENDPOINT, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = process.env;
  if (!S3_ENDPOINT || !S3_ACCESS_KEY_ID || !S3_SECRET_ACCESS_KEY) {
    throw new Error(
      'Set S3_ENDPOINT, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY to a local S3-compatible server',
    );
  }
  const credentials = { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY };
  const client = new S3Client({
    endpoint: S3_ENDPOINT,
    region: S3_REGION,
    forcePathStyle: true,
    credentials,
  });
  const { Buckets = [] } = await client.send(new ListBucketsCommand());
  if (!Buckets.some(bucket => bucket.Name === S3_BUCKET)) {
    await client.send(new CreateBucketCommand({ Bucket: S3_BUCKET }));
  }
  return { S3_BUCKET, S3_REGION, S3_ENDPOINT, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY };
}

export async function startSmsGateway() {
  const recipients: string[] = [];
  const server = createServer(async (request, response) => {
    recipients.push((await readJson(request)).to);
    response.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, recipients, close: () => server.close() };
}

export async function startSmtpServer() {
  const recipients: string[] = [];
  const connectionErrors: Error[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      recipients.push(session.envelope.rcptTo[0].address);
      stream.on('end', callback).resume();
    },
  });
  server.on('error', error => connectionErrors.push(error));
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    recipients,
    connectionErrors,
    close: () => server.close(),
  };
}
