/** A failure to start that the operator can fix. It is printed without a stack trace. */
export class StartupError extends Error {}

export function exitWithStartupFailure(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
