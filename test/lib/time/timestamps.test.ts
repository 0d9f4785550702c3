import { formatDateTime, formatUtcOffset, parseExifTime } from "@/lib/time/timestamps";

test.each(["+09:00", "-08:00", "Z"])(
  "a time with the offset %s shows the clock reading of that place",
  (offset) => {
    expect(formatDateTime(`2027-01-07T23:47:00.000${offset}`)).toBe("7 Jan 2027, 23:47");
  },
);

test.each([
  ["+05:30", "UTC+05:30"],
  ["+00:00", "UTC"],
])("the offset %s is shown as %s", (offset, expected) => {
  expect(formatUtcOffset(`2027-01-07T23:47:00${offset}`)).toBe(expected);
});

test("an EXIF time keeps the camera's offset", () => {
  expect(parseExifTime({ dateTime: "2022:08:14 14:12:31", utcOffset: "+03:00" })).toBe(
    "2022-08-14T14:12:31+03:00",
  );
});

test("an EXIF time with a blank offset keeps its clock reading", () => {
  expect(
    formatDateTime(parseExifTime({ dateTime: "2022:08:14 14:12:31", utcOffset: "   :  " })),
  ).toBe("14 Aug 2022, 14:12");
});

test.each(["0000:00:00 00:00:00", "", "2022:13:40 10:00:00"])(
  "the EXIF time %p is ignored",
  (dateTime) => {
    expect(parseExifTime({ dateTime })).toBeNull();
  },
);
