import type { PropsWithChildren } from "react";
import { goBack } from "@/hooks/navigation";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { Screen, ScreenFooter, type ScreenProps } from "./Screen";
import { ScrollContent } from "./ScrollContent";

interface FormScreenProps extends ScreenProps {
  saveStatus: "idle" | "pending" | "success" | "error";
  onSave(): void;
}

export function FormScreen({
  saveStatus,
  onSave,
  children,
  ...props
}: PropsWithChildren<FormScreenProps>) {
  // After a success the screen is closing, and another tap must not save a second row.
  const isBusy = saveStatus === "pending" || saveStatus === "success";
  return (
    <Screen {...props}>
      <ScrollContent>{children}</ScrollContent>
      <ScreenFooter>
        <ButtonRow>
          <Button variant="secondary" className="grow" label="Cancel" onPress={goBack} />
          <Button className="grow-[3]" label="Save" isBusy={isBusy} onPress={onSave} />
        </ButtonRow>
      </ScreenFooter>
    </Screen>
  );
}
