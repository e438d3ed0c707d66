import { rootCause } from './failures';

/** A mistake that whoever runs the command can mend. It is printed without a stack. */
export class OperatorError extends Error {}

/** Runs `work`, and reports its failure as one line that starts with `problem` and ends with the cause. */
export async function explainFailure<Result>(problem: string, work: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    // A host that refuses on each of its addresses gives a code and no message.
    const { message, code } = rootCause(error);
    throw new OperatorError(`${problem}: ${(message || String(code)).split('\n')[0]}`);
  }
}
