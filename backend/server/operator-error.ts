/** A mistake that whoever runs the command can mend. It is printed without a stack. */
export class OperatorError extends Error {}
