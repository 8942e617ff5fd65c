import type { ScreenTimeErrorCode } from "./screen-time";

export type ErrorCode = ScreenTimeErrorCode | "ERR_STORAGE_READ";

export class CodedError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Input that exceeds a limit. Its message is written for the user, and a retry cannot succeed. */
export class LimitError extends Error {}

const USER_MESSAGES: Record<string, string> = {
  ERR_UNAUTHORIZED: "Screen Time access is off.",
  ERR_TOO_MANY_ACTIVITIES:
    "Screen Time has no room for more start and end times.",
  ERR_MONITORING_FAILED: "Screen Time did not accept the change.",
  ERR_INVALID_SELECTION:
    "Screen Time no longer knows your lock list. Choose your apps again.",
  ERR_PICKER_UNAVAILABLE: "The app picker did not open.",
  ERR_APP_GROUP: "Doorsill could not pass the change to Screen Time.",
  ERR_STORAGE_READ: "Your saved locks could not be read.",
} satisfies Record<ErrorCode, string>;

/** Translates the `code` of `error` into a sentence for the user. */
export function describeError(error: unknown): string {
  const code =
    error instanceof Object && "code" in error ? String(error.code) : "";
  return USER_MESSAGES[code] ?? "Something went wrong.";
}
