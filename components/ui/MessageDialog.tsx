import type { PropsWithChildren } from "react";
import { Button } from "./Button";
import { Dialog } from "./Dialog";

interface MessageDialogProps {
  title: string;
  message?: string;
  onClose(): void;
}

export function MessageDialog(props: PropsWithChildren<MessageDialogProps>) {
  return (
    <Dialog {...props} buttons={<Button className="grow" label="OK" onPress={props.onClose} />} />
  );
}
