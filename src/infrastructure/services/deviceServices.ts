import type { ComponentType, Ref } from 'react';

import type { CalendarDate } from '@/core/calendarDate';

export interface Clock {
  /** Milliseconds since the Unix epoch. The user can change it. */
  getTimestamp(): number;
  /** Milliseconds from an arbitrary origin. It never decreases, and continues during sleep. */
  getMonotonicTime(): number;
}

export interface Crypto {
  /** Returns a random lower-case UUID. */
  createUuid(): string;
  /** Resolves with the digest as lower-case hexadecimal. */
  computeSha256(bytes: Uint8Array): Promise<string>;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  /** Returns the function that unsubscribes. */
  subscribeToState(listener: (state: LifecycleState) => void): () => void;
}

/** `unavailable` means that the device has no passcode. */
export type AuthenticationResult = 'authenticated' | 'rejected' | 'unavailable';

export interface DeviceAuthenticator {
  hasPasscode(): Promise<boolean>;
  /** Prompts for biometrics, with the device passcode as fallback. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
}

/** Hides the app's content in the app switcher. */
export interface ScreenCaptureBlocker {
  setBlockingEnabled(isEnabled: boolean): Promise<void>;
}

export type AddressResult =
  { kind: 'found'; address: string } | { kind: 'denied' } | { kind: 'unavailable' };

export interface LocationProvider {
  getCurrentAddress(): Promise<AddressResult>;
}

export interface ShareSheet {
  /** The receiving app may still read the file after the promise has resolved. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}

/** The bundled font that generated PDFs embed. */
export interface PdfFontSource {
  readFontBytes(weight: 'regular' | 'semibold'): Promise<Uint8Array>;
}

export interface PdfDocumentViewProps {
  uri: string;
  onError: () => void;
}

export interface CameraPreviewHandle {
  /** Resolves with the URI of a temporary JPEG. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraPreviewHandle>;
  isTorchOn: boolean;
  onError: () => void;
}

export interface DatePickerProps {
  value: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onCancel: () => void;
}

export interface NativeViews {
  /** Fills its parent. */
  PdfDocumentView: ComponentType<PdfDocumentViewProps>;
  /** Fills its parent. */
  CameraPreview: ComponentType<CameraPreviewProps>;
  /** An inline calendar, except on Android, where mounting it opens the system's dialog. */
  DatePicker: ComponentType<DatePickerProps>;
}
