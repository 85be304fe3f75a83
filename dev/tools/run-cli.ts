/** Runs `main`, and reports a failure as one message on stderr with exit code 1. */
export function runCli(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message)
    process.exitCode = 1
  })
}
