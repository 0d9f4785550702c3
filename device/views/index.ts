import type { NativeViews } from "@/lib/device/views";
import { captureView } from "./capture-view";
import { DateTimePicker } from "./DateTimePicker";
import { PdfViewer } from "./PdfViewer";

export const views: NativeViews = { DateTimePicker, PdfViewer, captureView };
