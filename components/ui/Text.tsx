import { clsx } from "clsx";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { ColorName } from "@/constants/theme";
import { usePalette } from "@/hooks/theme";

const variantClasses = {
  caption: "font-medium text-caption",
  badge: "font-bold text-caption",
  meta: "font-medium text-label",
  label: "font-semibold text-label",
  strip: "font-bold text-label uppercase tracking-[0.5px]",
  body: "font-regular text-body",
  strong: "font-semibold text-body",
  header: "font-bold text-body uppercase tracking-[0.5px]",
  input: "font-regular text-input",
  title: "font-bold text-title",
  heading: "font-bold text-heading",
  display: "font-bold text-display",
};

interface TextProps extends Omit<NativeTextProps, "style"> {
  variant?: keyof typeof variantClasses;
  color?: ColorName;
}

export function Text({ variant = "body", color = "ink", className, ...props }: TextProps) {
  const palette = usePalette();
  return (
    <NativeText
      className={clsx("min-w-0 max-w-full", variantClasses[variant], className)}
      style={{ color: palette[color] }}
      {...props}
    />
  );
}
