import { create } from 'zustand';

import type { Tone } from '@/constants/colors';
import { explain, Refusal, StorageFull } from '@/lib/refusal';
import { useDestination } from '@/store/message-events';

export interface Toast {
  tone: Tone;
  title: string;
  detail?: string;
  action?: { label: string; run: () => unknown };
}

export const useToast = create<{ toast: Toast | null; serial: number }>(() => ({ toast: null, serial: 0 }));

export const showToast = (toast: Toast): void =>
  useToast.setState(({ serial }) => ({ toast, serial: serial + 1 }));
export const hideToast = (): void => useToast.setState({ toast: null });

const openStorageSettings = (): void =>
  useDestination.setState({ destination: { name: 'Settings', params: undefined } });

/** Runs an action. A failure is shown with its cause and a way forward, and the result is false. */
export async function attempt(action: () => Promise<unknown>): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    const isFinal = error instanceof Refusal && !error.canRetry;
    const retry = isFinal ? undefined : { label: 'Try again', run: () => attempt(action) };
    showToast({
      tone: 'danger',
      title: explain(error),
      action: error instanceof StorageFull ? { label: 'Clear old history', run: openStorageSettings } : retry,
    });
    return false;
  }
}
