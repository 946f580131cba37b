/** What a serialized URL may contain after its host, and RFC 3986 does not allow. */
const RFC_3986_INVALID_CHARACTER = /[[\\\]^`{|}]|%(?![\da-f]{2})/gi;

/** If `url` has one invalid character, Foundation also encodes the `%` of its existing escapes. */
export function escapeForFoundation(url: string): string {
  const pathIndex = url.indexOf('/', url.indexOf('//') + 2);
  const pathAndQuery = url.slice(pathIndex).replace(RFC_3986_INVALID_CHARACTER, encodeURIComponent);
  return url.slice(0, pathIndex) + pathAndQuery;
}
