import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "@/lib/device/storage";

export const flags: KeyValueStorage = AsyncStorage;
