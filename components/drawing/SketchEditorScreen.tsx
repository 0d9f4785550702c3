import { useRef, useState } from "react";
import { View } from "react-native";
import type { ClaimScreenProps } from "@/components/claims/claim-route";
import { StoredImage } from "@/components/media/StoredImage";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Screen, ScreenFooter } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useSaveSketch, useSketch } from "@/hooks/drawing";
import { useDiscardGuard } from "@/hooks/navigation";
import { useSketchEditor } from "@/hooks/sketch-editor";
import { createDragStroke, DEFAULT_TOOL_SETTINGS } from "@/lib/drawing/sketch-tools";
import { resolveFileUri } from "@/lib/files/paths";
import type { Point } from "@/shared/sketch";
import { BackgroundSheet } from "./BackgroundSheet";
import { DrawingCanvas } from "./DrawingCanvas";
import { LabelDialog } from "./LabelDialog";
import { SketchToolbar } from "./SketchToolbar";

const toolHints = {
  pen: "Draw with your finger",
  arrow: "Drag towards what you want to point at",
  label: "Tap where the text should go",
  eraser: "Swipe over a line or label to remove it",
};

export function SketchEditorScreen({ claimFile, itemId }: ClaimScreenProps) {
  const sketch = useSketch(itemId);
  const { strokes, canvasSize, background, ...editor } = useSketchEditor(sketch);
  const [settings, setSettings] = useState(DEFAULT_TOOL_SETTINGS);
  const [labelCenter, setLabelCenter] = useState<Point | undefined>();
  const [isBackgroundSheetOpen, setIsBackgroundSheetOpen] = useState(false);
  const [loadedFileUri, setLoadedFileUri] = useState<string | null>(null);
  const captureRef = useRef<View>(null);
  const saveSketch = useSaveSketch(captureRef);
  const exitAfterSave = useDiscardGuard(editor.hasUnsavedChanges);

  const { backgroundFileUri } = background;
  // A capture before the background has loaded would leave the photo out.
  const canSave =
    backgroundFileUri === null ? strokes.length > 0 : backgroundFileUri === loadedFileUri;

  function applyGesture(points: Point[]) {
    if (settings.tool === "eraser") return editor.eraseAlong(points);
    if (settings.tool === "label") return setLabelCenter(points.at(-1));
    const stroke = createDragStroke(settings, points);
    if (stroke) editor.addStroke(stroke);
  }

  function submitSketch() {
    const drawing = { ...canvasSize, strokes };
    const draft = { claimId: claimFile.claim.id, sketchId: sketch?.id, drawing, background };
    saveSketch.mutate(draft, { onSuccess: () => exitAfterSave() });
  }

  return (
    <Screen
      title="Sketch"
      headerActions={
        <>
          <IconButton
            icon="image-outline"
            label="Background photo"
            onPress={() => setIsBackgroundSheetOpen(true)}
          />
          <Button
            label="Save"
            className="px-5"
            disabled={!canSave}
            isBusy={saveSketch.isPending || saveSketch.isSuccess}
            onPress={submitSketch}
          />
        </>
      }
    >
      <View className="flex-1 gap-2 p-3">
        <DrawingCanvas
          label="Sketch canvas"
          canvasSize={canvasSize}
          strokes={strokes}
          captureRef={captureRef}
          getPreviewStroke={(points) => createDragStroke(settings, points)}
          onGestureEnd={applyGesture}
        >
          {backgroundFileUri !== null && (
            <StoredImage
              path={resolveFileUri(backgroundFileUri)}
              label="Background"
              contentFit="contain"
              onLoadEnd={() => setLoadedFileUri(backgroundFileUri)}
            />
          )}
        </DrawingCanvas>
        <Text variant="meta" color="secondary" className="text-center">
          {toolHints[settings.tool]}
        </Text>
      </View>
      <ScreenFooter>
        <SketchToolbar settings={settings} onChange={setSettings}>
          <IconButton
            icon="arrow-undo"
            label="Undo"
            disabled={!editor.canUndo}
            onPress={editor.undoStep}
          />
          <IconButton
            icon="arrow-redo"
            label="Redo"
            disabled={!editor.canRedo}
            onPress={editor.redoStep}
          />
          <IconButton
            icon="trash-outline"
            label="Clear"
            disabled={strokes.length === 0}
            onPress={editor.clearStrokes}
          />
        </SketchToolbar>
      </ScreenFooter>
      {labelCenter && (
        <LabelDialog
          onAdd={(text) =>
            editor.addStroke({
              type: "label",
              center: labelCenter,
              text,
              color: settings.color,
              width: settings.width,
            })
          }
          onClose={() => setLabelCenter(undefined)}
        />
      )}
      {isBackgroundSheetOpen && (
        <BackgroundSheet
          attachments={claimFile.attachments}
          onSelect={editor.changeBackground}
          onClose={() => setIsBackgroundSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
