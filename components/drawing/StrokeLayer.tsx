import { memo } from "react";
import { StyleSheet } from "react-native";
import { G, Path, Svg, Text as SvgText } from "react-native-svg";
import { fontFamilies, palettes } from "@/constants/theme";
import type { Size } from "@/lib/device/images";
import type { Box } from "@/lib/drawing/geometry";
import { LABEL_LINE_HEIGHT, layOutLabel } from "@/lib/drawing/labels";
import { getPathData } from "@/lib/drawing/paths";
import type { LabelStroke, Stroke } from "@/shared/sketch";

const { black, white } = palettes.light;

/** Drawn over an outline in a contrasting colour, so that it stays legible on a photo. */
function Label({ stroke, canvasSize }: { stroke: LabelStroke; canvasSize: Size }) {
  const { lines, fontSize, box } = layOutLabel(stroke, canvasSize);
  const outlineColor = stroke.color === white ? black : white;
  return lines.map((line, index) => {
    const props = {
      x: box.x + box.width / 2,
      y: box.y + (index * LABEL_LINE_HEIGHT + 1) * fontSize,
      fontSize,
      fontFamily: fontFamilies.semibold,
      textAnchor: "middle",
      children: line,
    } as const;
    return (
      <G key={index}>
        <SvgText
          {...props}
          fill={outlineColor}
          stroke={outlineColor}
          strokeWidth={fontSize / 5}
          strokeLinejoin="round"
        />
        <SvgText {...props} fill={stroke.color} />
      </G>
    );
  });
}

const StrokeShape = memo(function StrokeShape({
  stroke,
  canvasSize,
}: {
  stroke: Stroke;
  canvasSize: Size;
}) {
  if (stroke.type === "label") return <Label stroke={stroke} canvasSize={canvasSize} />;
  return (
    <Path
      d={getPathData(stroke)}
      fill="none"
      stroke={stroke.color}
      strokeWidth={stroke.width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

interface StrokeLayerProps {
  strokes: Stroke[];
  canvasSize: Size;
  /** The part of the canvas to show; the whole canvas by default. */
  cropBox?: Box;
}

/** Fills its parent with `strokes`. */
export const StrokeLayer = memo(function StrokeLayer({
  strokes,
  canvasSize,
  cropBox,
}: StrokeLayerProps) {
  const { x, y, width, height } = cropBox ?? { x: 0, y: 0, ...canvasSize };
  return (
    <Svg
      viewBox={`${x} ${y} ${width} ${height}`}
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
    >
      {strokes.map((stroke, index) => (
        <StrokeShape key={index} stroke={stroke} canvasSize={canvasSize} />
      ))}
    </Svg>
  );
});
