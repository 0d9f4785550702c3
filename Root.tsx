import "./global.css";
import { ExpoRoot } from "expo-router";
import { DeviceContext } from "@/context/DeviceContext";
import type { Device } from "@/lib/device";

const routes = require.context("./app");

export function Root({ device }: { device: Device }) {
  return (
    <DeviceContext value={device}>
      <ExpoRoot context={routes} />
    </DeviceContext>
  );
}
