import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { Size } from "@/lib/device/images";
import { fitSize } from "@/lib/media/image-size";

interface AspectFitProps {
  contentSize: Size;
  children(fittedSize: Size): ReactNode;
}

/** Takes the free space, and centres content in it at the largest size that keeps its shape. */
export function AspectFit({ contentSize, children }: AspectFitProps) {
  const [bounds, setBounds] = useState<Size | null>(null);
  return (
    <View className="flex-1" onLayout={(event) => setBounds(event.nativeEvent.layout)}>
      <View className="absolute inset-0 items-center justify-center">
        {bounds && children(fitSize(contentSize, bounds))}
      </View>
    </View>
  );
}
