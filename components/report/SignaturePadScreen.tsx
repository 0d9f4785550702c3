import { useRef, useState, type Ref } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DrawingCanvas } from "@/components/drawing/DrawingCanvas";
import { StrokeLayer } from "@/components/drawing/StrokeLayer";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Notice } from "@/components/ui/Notice";
import { Screen, ScreenFooter } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { DECLARATION_TEXT } from "@/constants/labels";
import { useSignature } from "@/context/SignatureContext";
import { useCaptureSignature } from "@/hooks/drawing";
import { goBack } from "@/hooks/navigation";
import {
  createSignatureStroke,
  getSignatureCropBox,
  isValidSignature,
  SIGNATURE_CANVAS_SIZE,
} from "@/lib/drawing/signature";
import { fitSize } from "@/lib/media/image-size";
import type { PenStroke, Point } from "@/shared/sketch";

const COMPACT_HEIGHT = 480;
/** Android rasterises a view at its layout size, so this size decides the capture's sharpness. */
const CAPTURE_BOUNDS = { width: 480, height: 220 };

/** The strokes cropped to their extent and without the guide line. It lies behind the pad. */
function CaptureView({ strokes, ref }: { strokes: PenStroke[]; ref: Ref<View> }) {
  const cropBox = getSignatureCropBox(strokes);
  return (
    <View
      ref={ref}
      aria-hidden
      collapsable={false}
      className="absolute bg-white"
      style={fitSize(cropBox, CAPTURE_BOUNDS)}
    >
      <StrokeLayer strokes={strokes} canvasSize={SIGNATURE_CANVAS_SIZE} cropBox={cropBox} />
    </View>
  );
}

export function SignaturePadScreen() {
  const insets = useSafeAreaInsets();
  const [strokes, setStrokes] = useState<PenStroke[]>([]);
  const [isRefused, setIsRefused] = useState(false);
  const captureRef = useRef<View>(null);
  const captureSignature = useCaptureSignature(captureRef);
  const { setSignaturePath } = useSignature();
  // On a phone in landscape the buttons move into the header, which leaves more height for the pad.
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;

  function addStroke(points: Point[]) {
    setStrokes((current) => [...current, createSignatureStroke(points)]);
    setIsRefused(false);
  }

  function confirmSignature() {
    if (!isValidSignature(strokes)) return setIsRefused(true);
    captureSignature.mutate(getSignatureCropBox(strokes), {
      onSuccess(path) {
        setSignaturePath(path);
        goBack();
      },
    });
  }

  // In the header, a growing button would take the title's width.
  const buttonClassName = isCompact ? "px-6" : "grow";
  const buttons = (
    <>
      <Button
        variant="secondary"
        className={buttonClassName}
        label="Clear"
        onPress={() => setStrokes([])}
      />
      <Button
        className={buttonClassName}
        label="Confirm"
        isBusy={captureSignature.isPending || captureSignature.isSuccess}
        onPress={confirmSignature}
      />
    </>
  );

  return (
    <Screen
      title="Sign the report"
      subtitle="Sign on the line with your finger"
      headerActions={isCompact && buttons}
    >
      <View className="flex-1 overflow-hidden">
        {strokes.length > 0 && <CaptureView ref={captureRef} strokes={strokes} />}
        <View className="flex-1 bg-page p-3" style={isCompact && { marginBottom: insets.bottom }}>
          <DrawingCanvas
            label="Signature pad"
            canvasSize={SIGNATURE_CANVAS_SIZE}
            strokes={strokes}
            getPreviewStroke={createSignatureStroke}
            onGestureEnd={addStroke}
          >
            <View className="absolute inset-x-[6%] top-3/4 border-t border-outline pt-1.5">
              <Text variant="caption" color="black" maxFontSizeMultiplier={1}>
                {DECLARATION_TEXT}
              </Text>
            </View>
          </DrawingCanvas>
        </View>
        {isRefused && (
          <View className="pointer-events-none absolute inset-x-3 top-3">
            <Notice severity="error" message="Please sign on the line first." />
          </View>
        )}
      </View>
      {!isCompact && (
        <ScreenFooter>
          <ButtonRow>{buttons}</ButtonRow>
        </ScreenFooter>
      )}
    </Screen>
  );
}
