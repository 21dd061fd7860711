import type { ToastMessage } from '../../utils/toast';
import type { Stores } from '../stores';

export function showToast(stores: Stores, toast: ToastMessage): void {
  stores.toast.setState({ toast });
}

export function dismissToast(stores: Stores): void {
  stores.toast.setState({ toast: null });
}

/** Logs `error` for the developer and shows `userMessage` to the user. */
export function reportFailure(stores: Stores, error: unknown, userMessage: string): void {
  console.error(error);
  showToast(stores, { tone: 'error', text: userMessage });
}
