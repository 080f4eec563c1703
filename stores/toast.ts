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

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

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
