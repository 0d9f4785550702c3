import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { phoneDevice } from "./device";
import { Root } from "./Root";

function App() {
  return createElement(Root, { device: phoneDevice });
}

registerRootComponent(App);
