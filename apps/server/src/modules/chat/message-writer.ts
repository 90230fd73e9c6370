import { DomainError } from '@tebdila/domain/errors';
import type { MessageAcknowledgement } from '@tebdila/domain/socket-events';

import type { Context } from '../../context';
import {
  getIdempotencyKey,
  storeClientMessages,
  type ClientMessage,
  type MessageOutcome,
} from './client-messages';

/** Bounds the time for which a batch holds its conversation locks. */
const MAX_BATCH_SIZE = 250;
/** With several writers, PostgreSQL stores one batch while this process emits the events of another. */
const WRITER_COUNT = 3;

interface Batch {
  messages: ClientMessage[];
  outcomes: Promise<Map<string, MessageOutcome>>;
}

/**
 * Group commit: the messages that arrive while one transaction runs are stored together by the next. An idle server
 * stores a message at once, and a busy one spreads each round trip and commit over many. A writer runs one batch at a
 * time, so it stores messages in order of arrival.
 */
class MessageWriter {
  private readonly context: Context;
  /** The batch that has not started yet and still takes messages. */
  private openBatch: Batch | undefined;
  private lastBatchCompletion: Promise<unknown> = Promise.resolve();

  constructor(context: Context) {
    this.context = context;
  }

  /** Resolves after the commit. Rejects with a `DomainError` when `message` is refused. */
  async writeMessage(message: ClientMessage): Promise<MessageAcknowledgement> {
    if (!this.openBatch || this.openBatch.messages.length === MAX_BATCH_SIZE) {
      this.openBatch = this.scheduleBatch();
    }
    this.openBatch.messages.push(message);

    const key = getIdempotencyKey(message);
    const outcome = (await this.openBatch.outcomes).get(key);
    if (!outcome) {
      throw new Error(`The batch has no outcome for idempotency key "${key}"`);
    }
    if (outcome instanceof DomainError) {
      throw outcome;
    }
    return { clientId: message.clientId, id: outcome.id, sequenceNumber: outcome.sequenceNumber };
  }

  private scheduleBatch(): Batch {
    const messages: ClientMessage[] = [];
    const outcomes = this.lastBatchCompletion.then(() => {
      if (this.openBatch?.messages === messages) {
        this.openBatch = undefined;
      }
      return storeClientMessages(this.context, messages);
    });
    // A failed batch rejects its own callers only.
    this.lastBatchCompletion = Promise.allSettled([outcomes]);
    return { messages, outcomes };
  }
}

const writersByContext = new WeakMap<Context, MessageWriter[]>();

/** Returns the same writer for every message of a conversation, so that writers never wait for each other's locks. */
export function getMessageWriter(context: Context, conversationId: string): MessageWriter {
  const writers = writersByContext.get(context) ?? [];
  writersByContext.set(context, writers);

  const index = Number(conversationId) % WRITER_COUNT;
  writers[index] ??= new MessageWriter(context);
  return writers[index];
}
