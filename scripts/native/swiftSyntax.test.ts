import { findSwiftErrorLines } from './swiftSyntax';

it('accepts valid Swift', () => {
  expect(findSwiftErrorLines('func getCount() -> Int {\n  return max(1, 2)\n}\n')).toEqual([]);
});

it.each([
  ['parenthesis', 'func getCount() -> Int {\n  return max(1, 2\n}\n'],
  ['brace', 'final class Counter {\n  func reset() {\n}\n'],
  ['value', 'let count = \n'],
])('reports a missing %s', (_token, source) => {
  expect(findSwiftErrorLines(source)).not.toEqual([]);
});
