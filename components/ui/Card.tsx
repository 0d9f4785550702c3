import { clsx } from "clsx";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { cardShadow } from "@/constants/theme";
import { Touchable } from "./Touchable";

interface CardProps {
  onPress?(): void;
  className?: string;
}

export function Card({ onPress, className, children }: PropsWithChildren<CardProps>) {
  const props = {
    className: clsx("rounded-card bg-surface p-3.5", className),
    style: { boxShadow: cardShadow },
    children,
  };
  return onPress ? <Touchable onPress={onPress} {...props} /> : <View {...props} />;
}
