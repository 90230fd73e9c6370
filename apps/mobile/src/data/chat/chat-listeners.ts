import type { StartListening } from '../store/store-types';

// SCAFFOLD
export function registerChatListeners(_startListening: StartListening): void {}
