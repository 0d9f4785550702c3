import { Image, type ImageProps } from "expo-image";
import { StyleSheet } from "react-native";
import { useDevice } from "@/context/DeviceContext";
import type { FilePath } from "@/lib/device/files";

interface StoredImageProps extends Pick<ImageProps, "contentFit" | "onLoadEnd"> {
  path: FilePath;
  label: string;
}

/** Fills its parent. Caches in memory only, so that no copy outlives a deleted file. */
export function StoredImage({ path, label, ...props }: StoredImageProps) {
  const { files } = useDevice();
  return (
    <Image
      source={{ uri: files.getDisplayUri(path) }}
      accessibilityLabel={label}
      cachePolicy="memory"
      recyclingKey={path}
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
