/** The login that the fixture sites accept. Both strings are distinctive, so bundles can be searched. */
export const TEST_LOGIN = { username: 'fixture-user', password: 'fixture-pass-7391' };
