import { parseUserInput } from "@/lib/errors";
import type { Services } from "@/lib/services";
import { deleteRow, getRow, updateRow } from "@/lib/store/rows";
import { createTimestamp } from "@/lib/time/timestamps";
import { noteFieldsSchema, type NoteFields } from "@/shared/note";

export function addNote(
  { repository, crypto }: Services<"repository" | "crypto">,
  claimId: string,
  fields: NoteFields,
): Promise<void> {
  const createdAt = createTimestamp();
  return repository.updateTables((tables) => {
    const note = {
      id: crypto.createUuid(),
      claimId: getRow(tables.claims, claimId).id,
      ...parseUserInput(noteFieldsSchema, fields),
      createdAt,
      updatedAt: createdAt,
    };
    return { ...tables, notes: [...tables.notes, note] };
  });
}

export function updateNote(
  { repository }: Services<"repository">,
  noteId: string,
  fields: NoteFields,
): Promise<void> {
  const updatedAt = createTimestamp();
  return repository.updateTables((tables) => {
    const changes = { ...parseUserInput(noteFieldsSchema, fields), updatedAt };
    return { ...tables, notes: updateRow(tables.notes, noteId, changes) };
  });
}

export function deleteNote({ repository }: Services<"repository">, noteId: string): Promise<void> {
  return repository.updateTables((tables) => ({
    ...tables,
    notes: deleteRow(tables.notes, noteId),
  }));
}
