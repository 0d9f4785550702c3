import dayjs from "dayjs";
import customParseFormat from "dayjs/plugin/customParseFormat";
import utc from "dayjs/plugin/utc";
import type { ExifTime } from "@/lib/device/pickers";
import { timestampSchema } from "@/shared/fields";

dayjs.extend(customParseFormat);
dayjs.extend(utc);

const WALL_CLOCK_FORMAT = "YYYY-MM-DDTHH:mm:ss";
const UTC_OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;

/** Formats `date` with the UTC offset that the device's time zone has at that instant. */
export function createTimestamp(date: Date = new Date()): string {
  return dayjs(date).format(`${WALL_CLOCK_FORMAT}.SSSZ`);
}

export function compareTimestamps(first: string, second: string): number {
  return Date.parse(first) - Date.parse(second);
}

/** Reads the clock time as UTC, so that the device's time zone and DST gaps cannot shift it. */
function formatWallClock(timestamp: string, format: string): string {
  return dayjs.utc(timestamp.replace(UTC_OFFSET_PATTERN, "")).format(format);
}

export function formatDate(timestamp: string): string {
  return formatWallClock(timestamp, "D MMM YYYY");
}

export function formatTime(timestamp: string): string {
  return formatWallClock(timestamp, "HH:mm");
}

export function formatDateTime(timestamp: string): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}

export function formatFileNameTime(timestamp: string): string {
  return formatWallClock(timestamp, "YYYY-MM-DD HH.mm.ss");
}

export function formatUtcOffset(timestamp: string): string {
  const offset = UTC_OFFSET_PATTERN.exec(timestamp)?.[0];
  return offset === "Z" || offset === "+00:00" ? "UTC" : `UTC${offset}`;
}

/** Returns the date at which the device's clock reads what the clock of `timestamp` read. */
export function getWallClockDate(timestamp: string): Date {
  return dayjs(timestamp.replace(UTC_OFFSET_PATTERN, "")).toDate();
}

/** Without a valid `utcOffset`, assumes the device's time zone. Returns null for an invalid date. */
export function parseExifTime({ dateTime, utcOffset }: ExifTime): string | null {
  const parsed = dayjs.utc(dateTime.trim(), "YYYY:MM:DD HH:mm:ss", true);
  if (!parsed.isValid()) return null;
  const wallClock = parsed.format(WALL_CLOCK_FORMAT);
  const withExifOffset = timestampSchema.safeParse(`${wallClock}${utcOffset}`);
  return withExifOffset.data ?? `${wallClock}${dayjs(wallClock).format("Z")}`;
}
