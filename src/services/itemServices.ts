import type { ComponentType } from 'react';

import type { DateLocale } from '../utils/dates';
import type { FileSource } from './storage';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** A wall-clock value without a zone: `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string;
  /** `value` in the user's words. */
  displayValue: string;
  locale: DateLocale;
  onChange: (value: string) => void;
}

export interface PickedFile {
  uri: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

/** The user has not allowed the app to use the camera. */
export class CameraPermissionError extends Error {
  constructor() {
    super('camera permission is not granted');
  }
}

/** Each method resolves with no files when the user cancels. */
export interface AttachmentPicker {
  pickFiles(): Promise<PickedFile[]>;
  pickPhotos(): Promise<PickedFile[]>;
  /** Resolves with a compressed photo, or rejects with `CameraPermissionError`. */
  takePhoto(): Promise<PickedFile[]>;
  /** Resolves, once, with the result of a `takePhoto` during which Android ended the app. */
  getPendingPhoto(): Promise<PickedFile[]>;
}

export interface AttachmentOpener {
  /** Offers the file to other apps, after downloading it if it is remote. */
  openFile(source: FileSource, fileName: string, mimeType: string): Promise<void>;
}

export interface ItemServices {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  attachmentPicker: AttachmentPicker;
  attachmentOpener: AttachmentOpener;
}
