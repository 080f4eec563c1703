import { create } from 'zustand';

import { describeError } from '@/lib/model/describeError';

interface ToastAction {
  label: string;
  onPress(): void;
}

interface Toast {
  message: string;
  action?: ToastAction;
}

interface ToastState {
  toast: Toast | null;
  /** The height of the focused screen's footer, which a toast must not cover. */
  footerHeight: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, footerHeight: 0 }));

export function setFooterHeight(footerHeight: number): void {
  useToastStore.setState({ footerHeight });
}

/** Replaces the visible toast, if there is one. */
export function showToast(message: string, action?: ToastAction): void {
  useToastStore.setState({ toast: { message, action } });
}

export function showErrorToast(error: unknown): void {
  const { message, nextStep } = describeError(error);
  showToast(`${message}. ${nextStep}`);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
