import type { PropsWithChildren } from "react";
import { View } from "react-native";

/** Buttons side by side; they wrap onto their own lines when large text needs the width. */
export function ButtonRow({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
