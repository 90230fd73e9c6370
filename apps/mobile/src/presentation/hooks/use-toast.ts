import { createContext, use } from 'react';

export interface Toast {
  message: string;
  tone?: 'success' | 'danger';
  action?: { label: string; onPress: () => void };
}

export interface ToastControls {
  showToast: (toast: Toast) => void;
  /** Shows the translation of a failed request's error. */
  showError: (error: unknown) => void;
  hideToast: () => void;
  /** Keeps toasts above the footer of the focused screen. Zero means that it has none. */
  setFooterHeight: (height: number) => void;
}

export const ToastContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  const controls = use(ToastContext);
  if (!controls) {
    throw new Error('useToast was called outside <ToastProvider>');
  }
  return controls;
}
