import { getItemAsync, setItemAsync } from "expo-secure-store";
import { secrets } from "@/device/secrets";

jest.mock("expo-secure-store", () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: "this-device-only",
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test("restricts a stored secret to this device", async () => {
  await secrets.setItem("key", "value");
  expect(setItemAsync).toHaveBeenCalledWith("key", "value", {
    keychainAccessible: "this-device-only",
  });
});

test("rejects when the keychain is locked instead of reporting a missing secret", async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error("User interaction is not allowed"));
  await expect(secrets.getItem("key")).rejects.toThrow("not allowed");
});
