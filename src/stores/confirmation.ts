import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Confirmation extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmationStore = create<{ confirmation: Confirmation | null }>(() => ({
  confirmation: null,
}));

export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().confirmation?.resolve(isConfirmed);
  useConfirmationStore.setState({ confirmation: null });
}

/** Shows a dialog and resolves to the user's answer. An open dialog is cancelled first. */
export function confirmAction(options: ConfirmationOptions): Promise<boolean> {
  resolveConfirmation(false);
  Keyboard.dismiss();
  return new Promise((resolve) => {
    useConfirmationStore.setState({ confirmation: { ...options, resolve } });
  });
}

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: 'Discard your changes?',
    message: 'What you entered here hasn’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
}
