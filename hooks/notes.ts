import { useMutation } from "@tanstack/react-query";
import { useServices } from "@/context/ServicesContext";
import { addNote, deleteNote, updateNote } from "@/lib/notes/note-commands";
import type { NoteFields } from "@/shared/note";
import { useExclusiveMutation } from "./tasks";

export function useSaveNote(claimId: string, noteId: string | undefined) {
  const services = useServices();
  return useExclusiveMutation({
    mutationFn: (fields: NoteFields) =>
      noteId ? updateNote(services, noteId, fields) : addNote(services, claimId, fields),
  });
}

export function useDeleteNote() {
  const services = useServices();
  return useMutation({ mutationFn: (noteId: string) => deleteNote(services, noteId) });
}
