/** Expo derives the code from the native exception's class: FooBarException is ERR_FOO_BAR. */
export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  if (typeof error !== "object" || error === null || !("code" in error)) return false;
  return codes.includes(String(error.code));
}
