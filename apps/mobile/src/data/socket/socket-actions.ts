import { createAction, type PayloadActionCreator } from '@reduxjs/toolkit';
import type { ServerEventName, ServerEventPayloads } from '@tebdila/domain/socket-events';

/** Dispatched on every connection and reconnection. Events may have been missed before it. */
export const markSocketConnected = createAction('socket/markSocketConnected');

export function getServerEventActionType(name: string): string {
  return `socket/receive/${name}`;
}

/** Returns the creator of the action that is dispatched for each server event named `name`. */
export function createServerEventAction<Name extends ServerEventName>(
  name: Name,
): PayloadActionCreator<ServerEventPayloads[Name]> {
  return createAction<ServerEventPayloads[Name]>(getServerEventActionType(name));
}
