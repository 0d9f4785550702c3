import type { ComponentType } from "react";
import type { View } from "react-native";
import type { FilePath } from "./files";
import type { Size } from "./images";

export interface DateTimePickerProps {
  accessibilityLabel: string;
  value: Date;
  maximumDate: Date;
  onChange(value: Date): void;
}

export interface PdfViewerProps {
  path: FilePath;
  /** Called when the file cannot be rendered, for example because it is password-protected. */
  onError(): void;
}

export interface NativeViews {
  /** Shows `value` and edits its date and time. The caller draws the label and the frame. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Fills its parent with the scrollable pages. */
  PdfViewer: ComponentType<PdfViewerProps>;
  /** Renders a mounted `collapsable={false}` view to a PNG of about `pixelSize`. */
  captureView(view: View, pixelSize: Size, targetPath: FilePath): Promise<void>;
}
