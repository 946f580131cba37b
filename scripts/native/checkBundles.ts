import { exportBundles } from './exportBundles';
import { findDevelopmentContent } from './findDevelopmentContent';

for (const bundle of exportBundles()) {
  const findings = findDevelopmentContent(bundle);
  if (findings.length > 0) {
    console.error(`${bundle.platform}: failed, because it contains\n${findings.join('\n')}`);
    process.exitCode = 1;
  } else {
    const summary = `${bundle.sourcePaths.length} source files, ${bundle.bytecode.length} bytes`;
    console.log(`${bundle.platform}: passed (${summary})`);
  }
}
