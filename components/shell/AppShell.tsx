import { Outfit_400Regular } from "@expo-google-fonts/outfit/400Regular";
import { Outfit_500Medium } from "@expo-google-fonts/outfit/500Medium";
import { Outfit_600SemiBold } from "@expo-google-fonts/outfit/600SemiBold";
import { Outfit_700Bold } from "@expo-google-fonts/outfit/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { vars } from "nativewind";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { ConfirmProvider } from "@/components/ui/ConfirmProvider";
import { OverlayHost } from "@/components/ui/Overlay";
import { showToast, Toasts } from "@/components/ui/Toasts";
import { useDevice } from "@/context/DeviceContext";
import { getQueryClient } from "@/hooks/query-client";
import { usePalette } from "@/hooks/theme";

const fonts = {
  Outfit_400Regular,
  Outfit_500Medium,
  Outfit_600SemiBold,
  Outfit_700Bold,
  ...Ionicons.font,
};

/** The providers that every screen needs, including the error screen. */
export function AppShell({ children }: PropsWithChildren) {
  const palette = usePalette();
  const queryClient = getQueryClient(useDevice(), (message) => showToast("error", message));
  // After a font error, system fonts are better than no app.
  const [areFontsLoaded, fontError] = useFonts(fonts);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <View className="flex-1 bg-page" style={vars(palette)}>
            <StatusBar style="auto" />
            <OverlayHost>
              <ConfirmProvider>{(areFontsLoaded || fontError) && children}</ConfirmProvider>
            </OverlayHost>
            <Toasts />
          </View>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
