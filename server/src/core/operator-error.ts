/** An error that the operator of a command can fix. `message` states the cause and the fix. */
export class OperatorError extends Error {}

function isUsageError(error: unknown): error is Error {
  return error instanceof Error && 'code' in error && /^ERR_PARSE_ARGS/.test(String(error.code));
}

/** Runs a command-line entry point, printing an `OperatorError` without its stack trace. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof OperatorError) && !isUsageError(error)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
