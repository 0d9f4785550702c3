import type { PropsWithChildren } from "react";
import { ScrollView, View } from "react-native";
import type { IconName } from "@/constants/icons";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
}

export function EmptyState({ icon, title, message, children }: PropsWithChildren<EmptyStateProps>) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-2 p-8"
    >
      <Icon name={icon} size={48} color="outline" />
      <Text role="heading" variant="heading" className="mt-1 text-center">
        {title}
      </Text>
      <Text variant="input" color="secondary" className="max-w-80 text-center">
        {message}
      </Text>
      {children && <View className="mt-4 min-w-44 gap-2">{children}</View>}
    </ScrollView>
  );
}
