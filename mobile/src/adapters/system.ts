import type { FilePath } from './storage';
import type { Unsubscribe } from '../types/unsubscribe';

export interface AppConfiguration {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  operatorEmail: string;
  version: string;
}

export interface LocaleSettings {
  /** BCP 47 tags, most preferred first. */
  languageTags: readonly string[];
  uses24HourClock: boolean;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  /** On Android, a permission prompt, the image picker and the share sheet also count as leaving the foreground. */
  onForegroundChange(listener: (isInForeground: boolean) => void): Unsubscribe;
  /** Android's back button. The newest listener runs first, and consumes the press by returning true. */
  onBackPress(listener: () => boolean): Unsubscribe;
  hideSplashScreen(): void;
  /** Keeps the screen on until the result is called. */
  keepScreenAwake(): Unsubscribe;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface Haptics {
  playFeedback(kind: 'success' | 'error' | 'selection'): void;
}

export interface Linking {
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface Documents {
  /** Prints `html` on A4 pages and resolves with the URI of the temporary PDF. Images must be inline data URIs. */
  printToPdf(html: string): Promise<string>;
  /** Opens the share sheet. It resolves on cancellation too, so it does not show that anything was sent. */
  shareFile(path: FilePath, mimeType: string): Promise<void>;
}

/** The picker is open while it is mounted. It shows and returns times in the phone's time zone. */
export interface DateTimePickerProps {
  value: Date;
  minimumDate: Date;
  /** Android does not apply it to the time of day, so validate the result. */
  maximumDate: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}
