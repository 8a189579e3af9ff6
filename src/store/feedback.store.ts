import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { create } from 'zustand';

export interface SnackbarAction {
  label: string;
  onPress(): void;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface SnackbarMessage {
  key: number;
  message: string;
  action?: SnackbarAction;
}

export interface PendingConfirmation extends ConfirmationRequest {
  resolve(isConfirmed: boolean): void;
}

interface FeedbackState {
  snackbar: SnackbarMessage | null;
  confirmation: PendingConfirmation | null;
}

export const useFeedbackStore = create<FeedbackState>(() => ({
  snackbar: null,
  confirmation: null,
}));

export function showSnackbar(message: string, action?: SnackbarAction): void {
  useFeedbackStore.setState(({ snackbar }) => ({
    snackbar: { key: (snackbar?.key ?? 0) + 1, message, action },
  }));
}

/** Acknowledges a saved change with a light haptic and, when given, a snackbar. */
export function announceSuccess(message?: string, action?: SnackbarAction): void {
  // Rejects on devices without a haptic engine.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
  if (message) {
    showSnackbar(message, action);
  }
}

/** Shows a dialog and resolves to whether the user confirmed. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  useFeedbackStore.getState().confirmation?.resolve(false);
  return new Promise((resolvePromise) => {
    const resolve = (isConfirmed: boolean) => {
      useFeedbackStore.setState({ confirmation: null });
      resolvePromise(isConfirmed);
    };
    useFeedbackStore.setState({ confirmation: { ...request, resolve } });
  });
}

/** Hides the snackbar and cancels the confirmation dialog. */
export function dismissFeedback(): void {
  useFeedbackStore.getState().confirmation?.resolve(false);
  useFeedbackStore.setState({ snackbar: null });
}
