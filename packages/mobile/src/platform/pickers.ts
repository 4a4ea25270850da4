// The system's photo, date and time pickers.
import type { Language } from './common';

export interface PickedPhoto {
  /** A local URI that `<Image>` can show. */
  uri: string;
  /** Adds the photo to a multipart body as a file. */
  appendToFormData(formData: FormData, fieldName: string): void;
}

export interface PhotoPicker {
  /** Opens the photo library. Resolves to null when the user cancels; rejects on failure. */
  pickPhoto(): Promise<PickedPhoto | null>;
}

/**
 * A modal picker that is open while mounted: unmount it in `onConfirm` and `onCancel`. Values are
 * wall-clock strings ("2027-01-11", "07:30"), which the device's time zone cannot shift.
 */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** The initial selection: YYYY-MM-DD in date mode, HH:mm in time mode. */
  value: string;
  /** Inclusive, YYYY-MM-DD. */
  minimumDate?: string;
  /** Inclusive, YYYY-MM-DD. */
  maximumDate?: string;
  minuteInterval?: 1 | 5 | 10 | 15;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  language: Language;
  colorScheme: 'light' | 'dark';
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
