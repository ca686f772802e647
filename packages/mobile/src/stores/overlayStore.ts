// What is drawn above every screen: the toast and modal sheets.
import { createStore } from 'zustand/vanilla';

export interface Toast {
  tone: 'success' | 'danger' | 'accent';
  title: string;
  message?: string;
}

interface OverlayState {
  toast: Toast | null;
  openSheetCount: number;
}

export function createOverlayStore() {
  return createStore<OverlayState>(() => ({ toast: null, openSheetCount: 0 }));
}
