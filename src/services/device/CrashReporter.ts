export interface CrashReporter {
  /** Reports an unexpected error that the global handler does not see, without its message. */
  recordError(error: unknown): void;
}
