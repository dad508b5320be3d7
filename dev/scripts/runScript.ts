/** Runs a script's entry function and exits with its code. A failure prints only its message. */
export function runScript(main: () => Promise<number | void>): void {
  main().then(
    exitCode => process.exit(exitCode ?? 0),
    (error: Error) => {
      console.error(error.message);
      process.exit(1);
    },
  );
}
