import { Platform, StyleSheet } from "react-native";
import PdfRendererView from "react-native-pdf-renderer";
import type { PdfViewerProps } from "@/lib/device/views";
import { resolveAbsolutePath, resolveUri } from "../paths";

// Replaces the library's grey, so that the parent's themed background shows between pages.
const styles = StyleSheet.create({ pages: { backgroundColor: "transparent" } });

export function PdfViewer({ path, onError }: PdfViewerProps) {
  // iOS parses `source` as a URL; Android opens it as a path without decoding it.
  const source = Platform.OS === "ios" ? resolveUri(path) : resolveAbsolutePath(path);
  return <PdfRendererView source={source} style={styles.pages} onError={onError} />;
}
