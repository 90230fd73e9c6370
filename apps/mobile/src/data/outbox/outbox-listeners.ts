import type { StartListening } from '../store/store-types';

// SCAFFOLD
export function registerOutboxListeners(_startListening: StartListening): void {}
