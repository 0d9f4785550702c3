import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import type { ClaimScreenProps } from "@/components/claims/claim-route";
import { DictationField } from "@/components/dictation/DictationField";
import { DeleteButton } from "@/components/ui/DeleteButton";
import { FormScreen } from "@/components/ui/FormScreen";
import { useDiscardGuard, useLastDefined } from "@/hooks/navigation";
import { useDeleteNote, useSaveNote } from "@/hooks/notes";
import { formatDateTime } from "@/lib/time/timestamps";
import { noteFieldsSchema } from "@/shared/note";

export function NoteEditorScreen({ claimFile, itemId }: ClaimScreenProps) {
  const note = useLastDefined(claimFile.notes.find(({ id }) => id === itemId));
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: { text: note?.text ?? "", viaVoice: note?.viaVoice ?? false },
    resolver: zodResolver(noteFieldsSchema),
  });
  const saveNote = useSaveNote(claimFile.claim.id, note?.id);
  const deleteNote = useDeleteNote();
  const exitAfterSave = useDiscardGuard(formState.isDirty);
  const callbacks = { onSuccess: () => exitAfterSave() };

  return (
    <FormScreen
      title={note ? "Edit note" : "New note"}
      subtitle={note && formatDateTime(note.createdAt)}
      headerActions={
        note && (
          <DeleteButton itemName="note" onConfirm={() => deleteNote.mutate(note.id, callbacks)} />
        )
      }
      saveStatus={saveNote.status}
      onSave={handleSubmit((fields) => saveNote.mutate(fields, callbacks))}
    >
      <DictationField
        control={control}
        name="text"
        label="Note"
        placeholder="What did you see, do or agree?"
        autoFocus={!note}
        className="h-56"
        onDictated={() => setValue("viaVoice", true)}
      />
    </FormScreen>
  );
}
