import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type PropsWithChildren } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

export function FailureScreen({
  title,
  message,
  onRetry,
  children,
}: PropsWithChildren<FailureScreenProps>) {
  useEffect(() => hideSplashScreen(), []);
  return (
    <EmptyState icon="alert-circle-outline" title={title} message={message}>
      <Button label="Try again" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
