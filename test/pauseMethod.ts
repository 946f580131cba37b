type AsyncMethod = (...args: never[]) => Promise<unknown>;

/** Makes the next call of `target[methodName]` wait. The result lets that call continue. */
export function pauseMethod<Name extends string>(
  target: Record<Name, AsyncMethod>,
  methodName: Name,
): () => void {
  const originalMethod = target[methodName].bind(target);
  let resumeCall = () => {};
  const resumption = new Promise<void>((resolve) => (resumeCall = resolve));
  target[methodName] = async (...args) => {
    target[methodName] = originalMethod;
    await resumption;
    return originalMethod(...args);
  };
  return resumeCall;
}
