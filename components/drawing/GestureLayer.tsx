import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { Size } from "@/lib/device/images";
import { convertToCanvasPoint } from "@/lib/drawing/geometry";
import type { Point, Stroke } from "@/shared/sketch";
import { StrokeLayer } from "./StrokeLayer";

export interface GestureHandlers {
  /** Returns what to show under the finger for the points so far. */
  getPreviewStroke(points: Point[]): Stroke | null;
  onGestureEnd(points: Point[]): void;
}

interface GestureLayerProps extends GestureHandlers {
  canvasSize: Size;
  /** Screen points per canvas unit. */
  scale: number;
}

/** Holds the stroke in progress, so that a touch event never renders the finished strokes again. */
export function GestureLayer({
  canvasSize,
  scale,
  getPreviewStroke,
  onGestureEnd,
}: GestureLayerProps) {
  // Several touch events can arrive between two renders, so the points are kept in a ref.
  const pointsRef = useRef<Point[]>([]);
  const [previewStroke, setPreviewStroke] = useState<Stroke | null>(null);

  function addPoint({ x, y }: { x: number; y: number }) {
    pointsRef.current = [...pointsRef.current, convertToCanvasPoint([x, y], scale, canvasSize)];
    setPreviewStroke(getPreviewStroke(pointsRef.current));
  }

  function endGesture() {
    if (pointsRef.current.length > 0) onGestureEnd(pointsRef.current);
    pointsRef.current = [];
    setPreviewStroke(null);
  }

  /* eslint-disable react-hooks/refs -- The builder stores the callbacks; it does not call them. */
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(addPoint)
    .onUpdate(addPoint)
    .onFinalize(endGesture);
  /* eslint-enable react-hooks/refs */

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <StrokeLayer strokes={previewStroke ? [previewStroke] : []} canvasSize={canvasSize} />
      </View>
    </GestureDetector>
  );
}
