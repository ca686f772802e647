// The state of the simulated phone. The panel and the end-to-end tests set it.
export interface PreviewSettings {
  isOffline: boolean;
  location: 'allowed' | 'inaccurate' | 'no_fix' | 'denied';
  /** `null` is the centre of the loaded city. */
  coordinates: { lat: number; lon: number } | null;
  camera: 'allowed' | 'blocked' | 'missing';
  /** The content of the QR code in front of the camera; empty for none. */
  scannedCode: string;
  notifications: 'allowed' | 'inexact' | 'blocked';
  /** Applies when the app starts. */
  fontScale: number;
  /** Draws a status bar and a home indicator outside the workbench too. */
  hasSystemBars: boolean;
}

export const SETTINGS_STORAGE_KEY = 'preview.settings';

export const DEFAULT_SETTINGS: PreviewSettings = {
  isOffline: false,
  location: 'allowed',
  coordinates: null,
  camera: 'allowed',
  scannedCode: '',
  notifications: 'allowed',
  fontScale: 1,
  hasSystemBars: false,
};
