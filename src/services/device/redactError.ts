// Hermes and V8 write a frame as "at name (file:line:column)" or "at name (native)".
const STACK_FRAME_PATTERN = /^\s+at .*(:\d+:\d+\)?|\(native\))$/;

/**
 * Returns a copy of `error` with only its class name and stack frames. A message, a cause or a
 * request attached to the error can quote an entry's contents.
 */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Thrown value of type ${typeof error}`);

  const stackWithoutMessage = (error.stack ?? '').replace(`${error.name}: ${error.message}`, '');
  const frames = stackWithoutMessage.split('\n').filter((line) => STACK_FRAME_PATTERN.test(line));
  const redactedError = new Error(error.name);
  redactedError.stack = [`Error: ${error.name}`, ...frames].join('\n');
  return redactedError;
}
