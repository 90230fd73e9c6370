import type { Message } from '@tebdila/domain/schemas/message';

// A thread is the loaded part of a conversation: its latest messages, in ascending order of `sequenceNumber`.

/** A message in `newMessages` replaces the one with the same `sequenceNumber`. */
export function mergeMessages(messages: readonly Message[], newMessages: readonly Message[]): Message[] {
  const messagesByNumber = new Map(
    [...messages, ...newMessages].map(message => [message.sequenceNumber, message]),
  );
  return [...messagesByNumber.values()].sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}

/** Returns the last `sequenceNumber` before the first gap, or 0 for an empty thread. */
export function getHighestContiguousNumber(thread: readonly Message[]): number {
  const lastMessage = thread.find(
    (message, index) => thread[index + 1]?.sequenceNumber !== message.sequenceNumber + 1,
  );
  return lastMessage?.sequenceNumber ?? 0;
}

export function hasOlderMessages([oldestMessage]: readonly Message[]): boolean {
  return oldestMessage !== undefined && oldestMessage.sequenceNumber > 1;
}
