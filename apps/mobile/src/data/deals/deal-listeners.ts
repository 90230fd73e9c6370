import type { StartListening } from '../store/store-types';

// SCAFFOLD
export function registerDealListeners(_startListening: StartListening): void {}
