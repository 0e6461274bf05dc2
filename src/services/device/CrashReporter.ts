export interface CrashReporter {
  /** Reports an error that only the error boundary caught. The report omits its message. */
  recordError(error: unknown): void;
}
