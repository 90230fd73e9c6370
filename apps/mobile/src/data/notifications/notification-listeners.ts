import type { StartListening } from '../store/store-types';

// SCAFFOLD
export function registerNotificationListeners(_startListening: StartListening): void {}
