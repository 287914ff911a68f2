import { OperatorError } from './common/errors.js';

/** Runs an entry point's or operator command's main function. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof OperatorError)) {
      throw error;
    }
    console.error(error.message);
    process.exit(1);
  }
}
