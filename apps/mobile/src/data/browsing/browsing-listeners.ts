import type { StartListening } from '../store/store-types';

// SCAFFOLD
export function registerBrowsingListeners(_startListening: StartListening): void {}
