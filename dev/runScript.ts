/** A problem that the developer can fix. It is printed without a stack trace. */
export class UsageError extends Error {}

/** Runs the `main` function of a command-line script and exits with its outcome. */
export function runScript(main: () => Promise<void>): void {
  main()
    .catch(error => {
      console.error(error instanceof UsageError ? error.message : error);
      process.exitCode = 1;
    })
    // Firebase clients keep idle timers. The empty write waits until piped output is flushed.
    .finally(() => process.stdout.write('', () => process.exit()));
}
