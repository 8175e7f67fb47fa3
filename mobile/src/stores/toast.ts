export interface ToastState {
  toast: { kind: 'success' | 'error'; message: string } | null;
}
