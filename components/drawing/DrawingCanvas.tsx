import type { PropsWithChildren, Ref } from "react";
import { View } from "react-native";
import { AspectFit } from "@/components/ui/AspectFit";
import { cardShadow } from "@/constants/theme";
import type { Size } from "@/lib/device/images";
import type { Stroke } from "@/shared/sketch";
import { GestureLayer, type GestureHandlers } from "./GestureLayer";
import { StrokeLayer } from "./StrokeLayer";

interface DrawingCanvasProps extends GestureHandlers {
  label: string;
  canvasSize: Size;
  strokes: Stroke[];
  /** Receives the view that holds `children` and the finished strokes. */
  captureRef?: Ref<View>;
}

/** The surface of both the Signature Pad and the Sketch Editor. `children` lie under the strokes. */
export function DrawingCanvas({
  label,
  canvasSize,
  strokes,
  captureRef,
  children,
  ...handlers
}: PropsWithChildren<DrawingCanvasProps>) {
  return (
    <AspectFit contentSize={canvasSize}>
      {(size) => (
        <View accessible role="img" aria-label={label} style={{ ...size, boxShadow: cardShadow }}>
          <View ref={captureRef} collapsable={false} className="flex-1 bg-white">
            {children}
            <StrokeLayer strokes={strokes} canvasSize={canvasSize} />
          </View>
          <GestureLayer
            canvasSize={canvasSize}
            scale={size.width / canvasSize.width}
            {...handlers}
          />
        </View>
      )}
    </AspectFit>
  );
}
