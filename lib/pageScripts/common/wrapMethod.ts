interface MethodCall<Receiver, Arguments> {
  receiver: Receiver;
  args: Arguments;
  callOriginal(): unknown;
}

type ArgumentsOf<Method> = Method extends (...args: infer Arguments) => unknown ? Arguments : never;

/**
 * Routes calls of `owner[name]` to `handleCall`. A method that the engine lacks stays absent, and
 * the Proxy keeps the name and length of one that it has, so feature detection is unchanged.
 */
export function wrapMethod<Owner extends object, Name extends keyof Owner>(
  owner: Owner | undefined,
  name: Name,
  handleCall: (call: MethodCall<Owner, ArgumentsOf<Owner[Name]>>) => unknown,
): void {
  const original = owner?.[name];
  if (!owner || typeof original !== 'function') return;
  owner[name] = new Proxy(original, {
    apply: (_target, receiver: Owner, args: ArgumentsOf<Owner[Name]>) =>
      handleCall({ receiver, args, callOriginal: () => Reflect.apply(original, receiver, args) }),
  });
}
