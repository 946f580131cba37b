/** A rejection handler for a cleanup step, whose failure must not replace the operation's result. */
export function ignoreError(): void {}
