import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { PixelRatio, Platform, type View } from "react-native";
import { captureRef } from "react-native-view-shot";
import { views } from "@/device/views";
import { CACHE_URI } from "./native-fixtures";

jest.mock("react-native-pdf-renderer", () => "PdfRendererView");
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "NativeDateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

beforeEach(() => {
  jest.clearAllMocks();
});

describe("captureView", () => {
  function captureSketch(): Promise<void> {
    jest.spyOn(PixelRatio, "get").mockReturnValue(3);
    jest.mocked(captureRef).mockResolvedValue(btoa("PNG"));
    return views.captureView({} as View, { width: 1200, height: 900 }, "cache/sketch.png");
  }

  test("requests points on iOS and pixels on Android", async () => {
    await captureSketch();
    const expectedSize =
      Platform.OS === "ios" ? { width: 400, height: 300 } : { width: 1200, height: 900 };
    expect(captureRef).toHaveBeenCalledWith({}, expect.objectContaining(expectedSize));
  });

  test("writes the decoded capture to targetPath", async () => {
    await captureSketch();
    expect(await new File(`${CACHE_URI}sketch.png`).text()).toBe("PNG");
  });
});

describe("PdfViewer", () => {
  test("passes a URI on iOS and a decoded path on Android", () => {
    render(<views.PdfViewer path="cache/Report 1.pdf" onError={jest.fn()} />);
    const expectedSource =
      Platform.OS === "ios" ? "file:///mock/cache/Report%201.pdf" : "/mock/cache/Report 1.pdf";
    expect(screen.root.props.source).toBe(expectedSource);
  });

  test("forwards the native view's error", () => {
    const onError = jest.fn();
    render(<views.PdfViewer path="cache/locked.pdf" onError={onError} />);
    screen.root.props.onError();
    expect(onError).toHaveBeenCalledTimes(1);
  });
});

describe("DateTimePicker", () => {
  const value = new Date(2027, 0, 7, 15, 47);
  const maximumDate = new Date(2027, 0, 8, 9, 0);
  const chosenDate = new Date(2027, 0, 5, 15, 47);
  const chosenDateTime = new Date(2027, 0, 5, 6, 30);
  const onChange = jest.fn();
  const openDialog = jest.mocked(DateTimePickerAndroid.open);

  function renderPicker() {
    render(
      <views.DateTimePicker
        accessibilityLabel="Damage date"
        value={value}
        maximumDate={maximumDate}
        onChange={onChange}
      />,
    );
    return screen.getByLabelText("Damage date");
  }

  function confirmDialog(date: Date): void {
    const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
    openDialog.mock.lastCall?.[0].onValueChange?.(event, date);
  }

  if (Platform.OS === "ios") {
    test("reports the inline picker's date and time", () => {
      fireEvent(renderPicker(), "valueChange", {}, chosenDateTime);
      expect(onChange.mock.calls).toEqual([[chosenDateTime]]);
    });
  } else {
    test("shows the formatted value", () => {
      renderPicker();
      expect(screen.queryByText("7 Jan 2027, 15:47")).not.toBeNull();
    });

    test("opens the date dialog, then the time dialog on the chosen date", () => {
      fireEvent.press(renderPicker());
      confirmDialog(chosenDate);
      expect(openDialog.mock.calls.flat()).toMatchObject([
        { mode: "date", value, maximumDate },
        { mode: "time", value: chosenDate },
      ]);
    });

    test("reports the date before the time is confirmed", () => {
      fireEvent.press(renderPicker());
      confirmDialog(chosenDate);
      expect(onChange.mock.calls).toEqual([[chosenDate]]);
    });

    test("reports the confirmed date and time", () => {
      fireEvent.press(renderPicker());
      confirmDialog(chosenDate);
      confirmDialog(chosenDateTime);
      expect(onChange).toHaveBeenLastCalledWith(chosenDateTime);
    });
  }
});
