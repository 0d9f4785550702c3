import fs from "node:fs";
import path from "node:path";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { BackHandler, Platform } from "react-native";
import { openClaimScreen } from "@/components/claims/claim-route";
import { DeviceContext } from "@/context/DeviceContext";
import { views } from "@/device/views";
import { updateSettings } from "@/lib/settings/settings";
import { cloneDevice, openFileServices } from "../support/services";

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-pdf-renderer", () => "PdfRendererView");
jest.mock("@react-native-community/datetimepicker", () => "NativeDateTimePicker");

const APP_DIRECTORY = path.join(__dirname, "../../app");
const FIXTURE_DIRECTORY = path.join(__dirname, "../fixtures/format-1");
const FIND_OPTIONS = { timeout: 60_000 };

/** Each route's file, a text that its screen shows, and the row that it opens. */
const ROUTES = [
  { file: "disclaimer", text: "Understood" },
  { file: "index", text: "3 attachments" },
  { file: "settings", text: /^[0-9A-F ]{29}$/ },
  { file: "+not-found", text: "Nothing here" },
  { file: "claims/new", text: "New claim" },
  { file: "claims/[claimId]/index", text: "EUR 150.50" },
  { file: "claims/[claimId]/edit", text: "Damage date and time" },
  {
    file: "claims/[claimId]/attachment",
    text: "Category",
    getItem: (tables) => tables.attachments[2],
  },
  { file: "claims/[claimId]/sketch", text: "Eraser", getItem: (tables) => tables.attachments[1] },
  { file: "claims/[claimId]/party", text: "Edit party", getItem: (tables) => tables.parties[0] },
  { file: "claims/[claimId]/note", text: "Edit note", getItem: (tables) => tables.notes[0] },
  { file: "claims/[claimId]/report-builder", text: "Photos per page" },
  { file: "claims/[claimId]/signature", text: "Confirm" },
  { file: "claims/[claimId]/report", text: "Report 1", getItem: (tables) => tables.reports[0] },
  { file: "claims/[claimId]/email", text: "Complete claim file" },
];

let device;
let tables;
let consoleError;

beforeEach(async () => {
  device = {
    ...cloneDevice(FIXTURE_DIRECTORY),
    views,
    speech: { getAvailability: async () => "available" },
  };
  tables = (await openFileServices(device)).repository.getTables();
  // Queries settle after real file operations, which no `act` scope can await.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  consoleError = jest.spyOn(console, "error");
});

afterEach(() => jest.restoreAllMocks());

/** No native layout runs here, so this reports a size to each view that waits for one. */
function reportLayouts() {
  const layout = { x: 0, y: 0, width: 390, height: 500 };
  for (const view of screen.root.findAll((node) => node.type === "View" && node.props.onLayout)) {
    fireEvent(view, "layout", { nativeEvent: { layout } });
  }
}

/** A browser shows such a string; a phone throws. */
function findStringsOutsideText(node) {
  if (typeof node === "string") return [node];
  return node.type === "Text" ? [] : (node.children ?? []).flatMap(findStringsOutsideText);
}

async function openRoute(file) {
  const { text, getItem } = ROUTES.find((route) => route.file === file);
  const pathname = `/${file}`.replace("[claimId]", tables.claims[0].id).replace(/index$/, "");
  await updateSettings(device, { disclaimerAccepted: file !== "disclaimer" });
  const location = getItem ? `${pathname}?itemId=${getItem(tables).id}` : pathname;
  // `renderRouter` would switch to fake timers, which outrun the real file operations.
  render(
    <DeviceContext value={device}>
      <ExpoRoot context={getMockContext(APP_DIRECTORY)} location={location} />
    </DeviceContext>,
  );
  await screen.findByText(text, {}, FIND_OPTIONS);
  reportLayouts();
}

test("ROUTES lists every route file", () => {
  const files = fs
    .readdirSync(APP_DIRECTORY, { recursive: true })
    .filter((name) => /^[^_].*\.tsx$/.test(name));

  expect(ROUTES.map(({ file }) => path.normalize(`${file}.tsx`)).sort()).toEqual(files.sort());
});

test.each(ROUTES)("$file renders without errors", async ({ file }) => {
  await openRoute(file);

  expect(consoleError).not.toHaveBeenCalled();
  expect([screen.toJSON()].flat().flatMap(findStringsOutsideText)).toEqual([]);
});

test.each([
  ["Media", "Sketch 1"],
  ["Parties", "Jonas Berg"],
  ["Notes", "Plumber called"],
])("the %s tab renders its rows", async (tab, text) => {
  await openRoute("claims/[claimId]/index");

  fireEvent.press(screen.getByText(tab));

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("a sheet opens above its screen", async () => {
  await openRoute("index");

  fireEvent.press(screen.getByLabelText("Sort"));

  expect(screen.getByText("Last changed")).toBeOnTheScreen();
});

test("a footer ignores the second half of a double tap that opened its screen", async () => {
  await openRoute("claims/[claimId]/index");
  fireEvent.press(screen.getByText("Create Report"));

  await act(async () => fireEvent.press(screen.getByText("Sign")));

  expect(screen.queryByText("Enter the name of the person who signs.")).toBeNull();
});

test("an error while rendering shows the failure screen", async () => {
  consoleError.mockImplementation(() => {});
  await openRoute("claims/[claimId]/index");
  jest.spyOn(device.files, "getDisplayUri").mockImplementation(() => {
    throw new Error("render failure");
  });

  fireEvent.press(screen.getByText("Media"));

  expect(await screen.findByText("Something went wrong", {}, FIND_OPTIONS)).toBeOnTheScreen();
});

test("remounting the app reuses the opened repository", async () => {
  await openRoute("index");
  screen.unmount();
  const readText = jest.spyOn(device.files, "readText");

  await openRoute("index");

  expect(readText).not.toHaveBeenCalled();
});

if (Platform.OS === "android") {
  test("the back key asks before discarding an edit", async () => {
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    await openRoute("claims/[claimId]/index");
    act(() => openClaimScreen(tables.claims[0].id, "edit"));
    await act(async () => fireEvent.changeText(screen.getByLabelText("Title"), "Edited"));

    const [, handleBackKey] = addEventListener.mock.lastCall;
    await act(async () => handleBackKey());

    expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  });
}
