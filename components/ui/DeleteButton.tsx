import { useConfirm } from "@/context/ConfirmContext";
import { IconButton } from "./IconButton";

interface DeleteButtonProps {
  /** Completes "Delete …", such as "note". */
  itemName: string;
  message?: string;
  onConfirm(): void;
}

export function DeleteButton({
  itemName,
  message = "This cannot be undone.",
  onConfirm,
}: DeleteButtonProps) {
  const requestConfirmation = useConfirm();

  async function confirmDeletion() {
    const title = `Delete this ${itemName}?`;
    if (await requestConfirmation({ title, message, confirmLabel: "Delete" })) onConfirm();
  }

  return (
    <IconButton
      icon="trash-outline"
      color="red"
      label={`Delete ${itemName}`}
      onPress={confirmDeletion}
    />
  );
}
