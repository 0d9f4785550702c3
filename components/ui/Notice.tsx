import { useEffect, type PropsWithChildren } from "react";
import { AccessibilityInfo, View } from "react-native";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";
import { usePalette } from "@/hooks/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

const severities = {
  error: { tone: "red", icon: "alert-circle" },
  warning: { tone: "amber", icon: "warning" },
  info: { tone: "blue", icon: "information-circle" },
  success: { tone: "green", icon: "checkmark-circle" },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

interface NoticeProps {
  severity: keyof typeof severities;
  message: string;
}

export function Notice({ severity, message, children }: PropsWithChildren<NoticeProps>) {
  const { tone, icon } = severities[severity];
  const backgroundColor = usePalette()[`${tone}-tint`];

  // Screen readers on phones do not announce the "alert" role by themselves.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View role="alert" className="gap-2.5 rounded-control p-3" style={{ backgroundColor }}>
      <View className="flex-row gap-2">
        <Icon name={icon} color={tone} />
        <Text className="flex-1">{message}</Text>
      </View>
      {children}
    </View>
  );
}
