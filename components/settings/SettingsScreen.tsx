import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BackupSection } from "@/components/backup/BackupSection";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { APP_NAME, DISCLAIMER_TEXT } from "@/constants/labels";
import { useDevice } from "@/context/DeviceContext";
import { PreferencesSection } from "./PreferencesSection";
import { PrivacySection } from "./PrivacySection";
import { SealSection } from "./SealSection";

export function SettingsScreen() {
  const { system } = useDevice();
  const insets = useSafeAreaInsets();
  return (
    <Screen title="Settings">
      <ScrollContent>
        <PreferencesSection />
        <BackupSection />
        <SealSection />
        <Section title="Disclaimer" icon="information-circle-outline">
          <Text color="secondary">{DISCLAIMER_TEXT}</Text>
        </Section>
        <PrivacySection />
        <View className="items-center py-2" style={{ marginBottom: insets.bottom }}>
          <Text variant="meta" color="secondary">
            {APP_NAME} version {system.appVersion}
          </Text>
        </View>
      </ScrollContent>
    </Screen>
  );
}
