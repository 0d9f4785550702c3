import { createClaimRoute } from "@/components/claims/claim-route";
import { NoteEditorScreen } from "@/components/notes/NoteEditorScreen";

export default createClaimRoute(NoteEditorScreen);
