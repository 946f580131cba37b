import { readFileSync } from 'node:fs';
import path from 'node:path';

import { listSourcePaths } from './moduleSources';
import { PROJECT_DIRECTORY, runCommand } from './runCommand';

const DEBIAN_JUNIT_CLASSPATH = '/usr/share/java/junit4.jar:/usr/share/java/hamcrest-core.jar';
const JAR_PATH = path.join(PROJECT_DIRECTORY, 'build/kotlin-tests.jar');
const TEST_SOURCE_ROOT = '/src/test/java/';

/** `PinHashTest.kt` tests `PinHash.kt`, which must compile without the Android SDK. */
function getTestedPath(testPath: string): string {
  return testPath.replace(TEST_SOURCE_ROOT, '/src/main/java/').replace(/Test\.kt$/, '.kt');
}

function getClassName(sourcePath: string): string {
  const packageName = /^package (.+)$/m.exec(readFileSync(sourcePath, 'utf8'))?.[1];
  return `${packageName}.${path.basename(sourcePath, '.kt')}`;
}

/** Compiles the modules' JUnit tests and the files that they test, and runs them on the JVM. */
export function runKotlinTests(): string {
  const junitClasspath = process.env.JUNIT_CLASSPATH ?? DEBIAN_JUNIT_CLASSPATH;
  const testSourcePaths = listSourcePaths('android').filter((sourcePath) =>
    sourcePath.includes(TEST_SOURCE_ROOT),
  );
  const testPaths = testSourcePaths.filter((sourcePath) => sourcePath.endsWith('Test.kt'));
  const compilerOptions = ['-classpath', junitClasspath, '-include-runtime', '-d', JAR_PATH];
  runCommand('kotlinc', [...testSourcePaths, ...testPaths.map(getTestedPath), ...compilerOptions]);

  const report = runCommand('java', [
    '-classpath',
    [JAR_PATH, junitClasspath].join(path.delimiter),
    'org.junit.runner.JUnitCore',
    ...testPaths.map(getClassName),
  ]);
  return /\d+ tests/.exec(report)?.[0] ?? report;
}
