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

interface Batch {
  messages: ClientMessage[];
  outcomes: Promise<Map<string, MessageOutcome>>;
}

/**
 * Group commit: the messages that arrive while one transaction runs are stored together by the next. An idle server
 * stores a message at once, and a busy one spreads each round trip and commit over many. Batches run one at a time,
 * so messages are stored in order of arrival.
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

const writersByContext = new WeakMap<Context, MessageWriter>();

/** Returns the writer that all sockets of one server share. */
export function getMessageWriter(context: Context): MessageWriter {
  const writer = writersByContext.get(context) ?? new MessageWriter(context);
  writersByContext.set(context, writer);
  return writer;
}
