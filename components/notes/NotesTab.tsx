import { FlatList, View } from "react-native";
import { openClaimScreen, type ClaimFileProps } from "@/components/claims/claim-route";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Badge } from "@/components/ui/Badge";
import { ScreenFooter } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { formatDateTime } from "@/lib/time/timestamps";
import type { Note } from "@/shared/note";

function NoteCard({ note }: { note: Note }) {
  return (
    <Card onPress={() => openClaimScreen(note.claimId, "note", note.id)} className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="label" color="secondary">
          {formatDateTime(note.createdAt)}
        </Text>
        {note.viaVoice && <Badge label="Dictated" tone="grey" />}
      </View>
      <Text numberOfLines={8}>{note.text}</Text>
    </Card>
  );
}

export function NotesTab({ claimFile: { claim, notes } }: ClaimFileProps) {
  const newestFirst = [...notes].reverse();
  return (
    <>
      {notes.length === 0 ? (
        <EmptyState
          icon="reader-outline"
          title="No notes yet"
          message="Type or dictate what you saw, who you called and what was agreed."
        />
      ) : (
        <FlatList
          data={newestFirst}
          renderItem={({ item }) => <NoteCard note={item} />}
          contentContainerClassName="gap-2.5 p-3"
        />
      )}
      <ScreenFooter>
        <Button icon="add" label="Add note" onPress={() => openClaimScreen(claim.id, "note")} />
      </ScreenFooter>
    </>
  );
}
