import { create } from 'zustand';

import { getUserMessage, OperationCanceled } from '@/utils/errors';

interface ToastOptions {
  message: string;
  tone?: 'info' | 'success' | 'warning' | 'error';
  action?: { label: string; onPress: () => unknown };
}

export interface ToastEntry extends ToastOptions {
  id: number;
}

interface ToastState {
  toasts: ToastEntry[];
  areStatusToastsEnabled: boolean;
}

export const useToastStore = create<ToastState>(() => ({
  toasts: [],
  areStatusToastsEnabled: true,
}));

let nextToastId = 0;

/** A status toast reports no problem and offers no action, so the user may turn it off. */
export function isStatusToast({ tone, action }: ToastOptions): boolean {
  return tone !== 'error' && tone !== 'warning' && !action;
}

/** Replaces the visible toasts, except that a status never hides an error or Undo. */
export function showToast(options: ToastOptions): void {
  const { toasts, areStatusToastsEnabled } = useToastStore.getState();
  if (isStatusToast(options) && !areStatusToastsEnabled) return;
  const retainedToasts = toasts.filter((toast) => isStatusToast(options) && !isStatusToast(toast));
  useToastStore.setState({ toasts: [...retainedToasts, { ...options, id: nextToastId++ }] });
}

export function showErrorToast(error: unknown): void {
  if (error instanceof OperationCanceled) return;
  showToast({ message: getUserMessage(error), tone: 'error' });
}

export function dismissStatusToast(): void {
  useToastStore.setState(({ toasts }) => ({
    toasts: toasts.filter((toast) => !isStatusToast(toast)),
  }));
}

export function dismissToast(id: number): void {
  useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
}
