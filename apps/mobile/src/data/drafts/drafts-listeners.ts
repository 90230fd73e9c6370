import type { StartListening } from '../store/store-types';

// SCAFFOLD
export function registerDraftsListeners(_startListening: StartListening): void {}
