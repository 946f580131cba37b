/** A rejection handler for a step whose failure must not replace the operation's result. */
export function ignoreError(): void {}
