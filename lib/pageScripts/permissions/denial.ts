export function createDenialError(): DOMException {
  return new DOMException('Permission denied', 'NotAllowedError');
}

export function rejectRequest(): Promise<never> {
  return Promise.reject(createDenialError());
}
