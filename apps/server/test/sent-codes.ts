/** Returns the six-digit code in the last message that a recording SMS gateway or mailer received. */
export function getLastCode({ sentMessages }: { sentMessages: { text: string }[] }) {
  const code = sentMessages.at(-1)?.text.match(/\d{6}/)?.[0];
  if (code === undefined) {
    throw new Error(`The last of ${sentMessages.length} sent messages holds no six-digit code`);
  }
  return code;
}
