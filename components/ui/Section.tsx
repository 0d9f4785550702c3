import type { PropsWithChildren } from "react";
import { View } from "react-native";
import type { IconName } from "@/constants/icons";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface SectionProps {
  title: string;
  icon: IconName;
  /** Rows bring their own padding and reach the section's edges. */
  hasRows?: boolean;
}

export function Section({ title, icon, hasRows, children }: PropsWithChildren<SectionProps>) {
  return (
    <View className="overflow-hidden rounded-section border border-line bg-card">
      <View className="flex-row items-center gap-2 bg-inset px-4 py-3">
        <Icon name={icon} size={16} />
        <Text role="heading" variant="strip" className="flex-1">
          {title}
        </Text>
      </View>
      {hasRows ? children : <View className="gap-4 p-4">{children}</View>}
    </View>
  );
}
