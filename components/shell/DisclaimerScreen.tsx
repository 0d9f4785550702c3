import { Image } from "expo-image";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { ScreenFooter } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { IconName } from "@/constants/icons";
import { APP_NAME, DISCLAIMER_TEXT } from "@/constants/labels";
import { useUpdateSettings } from "@/hooks/settings";

const LOGO_STYLE = { width: 72, height: 72, borderRadius: 16 };

const FEATURES: { icon: IconName; text: string }[] = [
  { icon: "camera-outline", text: "Collect photos, sketches and notes in one claim file." },
  {
    icon: "document-text-outline",
    text: "Sign on the screen and get a PDF report for your insurer.",
  },
  {
    icon: "lock-closed-outline",
    text: "Works offline, with no account. Everything stays on this device.",
  },
];

export function DisclaimerScreen() {
  const insets = useSafeAreaInsets();
  const updateSettings = useUpdateSettings();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <ScrollContent>
        <View className="grow justify-center gap-5 px-3 py-6">
          <Image
            source={require("@/assets/images/icon.png")}
            accessibilityLabel={`${APP_NAME} logo`}
            style={LOGO_STYLE}
          />
          <View className="gap-1">
            <Text role="heading" variant="display" maxFontSizeMultiplier={1.5}>
              {APP_NAME}
            </Text>
            <Text variant="input" color="secondary">
              Record the damage while it is fresh.
            </Text>
          </View>
          {FEATURES.map(({ icon, text }) => (
            <View key={icon} className="flex-row items-center gap-3">
              <View className="h-11 w-11 items-center justify-center rounded-control bg-surface">
                <Icon name={icon} size={22} />
              </View>
              <Text className="flex-1">{text}</Text>
            </View>
          ))}
        </View>
        <Section title="Before you start" icon="information-circle-outline">
          <Text>{DISCLAIMER_TEXT}</Text>
        </Section>
      </ScrollContent>
      <ScreenFooter>
        <Button
          label="Understood"
          onPress={() => updateSettings.mutate({ disclaimerAccepted: true })}
        />
      </ScreenFooter>
    </View>
  );
}
