/** A fault in the operator's set-up. It is printed as one line, without a stack. */
export class StartupError extends Error {}
