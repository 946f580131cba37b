// instanceof is false for a node that another frame created.

export function isElement(target: EventTarget): target is Element {
  return 'attachShadow' in target;
}

export function isShadowRoot(target: EventTarget): target is ShadowRoot {
  return 'delegatesFocus' in target;
}
