import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Preview } from "./panel/Preview";

registerRootComponent(Preview);
