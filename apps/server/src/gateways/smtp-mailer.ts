import { createTransport } from 'nodemailer';

import type { Mailer } from './gateway-types';

const SMTP_TIMEOUT_MS = 10_000;

/** An SMTP server repeats the recipient in its refusal, and the job queue stores and logs the error's message. */
function redactAddresses(error: unknown): Error {
  return new Error(`SMTP delivery failed: ${String(error).replace(/\S+@\S+/g, '<address>')}`);
}

export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from }).catch((error: unknown) => {
        throw redactAddresses(error);
      });
    },
  };
}
