import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { FormTextField } from "@/components/ui/FormTextField";
import { labelTextSchema } from "@/shared/sketch";

const labelFormSchema = z.object({ text: labelTextSchema });

interface LabelDialogProps {
  onAdd(text: string): void;
  onClose(): void;
}

export function LabelDialog({ onAdd, onClose }: LabelDialogProps) {
  const { control, handleSubmit } = useForm({
    defaultValues: { text: "" },
    resolver: zodResolver(labelFormSchema),
  });
  const submitForm = handleSubmit(({ text }) => {
    onAdd(text);
    onClose();
  });

  return (
    <Dialog
      title="Text label"
      onClose={onClose}
      buttons={
        <>
          <Button variant="secondary" className="grow" label="Cancel" onPress={onClose} />
          <Button className="grow" label="Add label" onPress={submitForm} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="text"
        label="Text"
        autoFocus
        onSubmitEditing={submitForm}
      />
    </Dialog>
  );
}
