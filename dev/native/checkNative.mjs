// Checks the native projects as far as is possible without Xcode or the Android SDK.
import { checkAndroidProject } from './checkAndroidProject.mjs';
import { checkAutolinking } from './checkAutolinking.mjs';
import { checkCodegen } from './checkCodegen.mjs';
import { checkSyntax } from './checkSyntax.mjs';
import { checkXcodeProject } from './checkXcodeProject.mjs';
import { listNativeFiles } from './paths.mjs';

const CHECKS = {
  Syntax: checkSyntax,
  'Xcode project': checkXcodeProject,
  'Android project': checkAndroidProject,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
};

const files = listNativeFiles();

for (const [name, runCheck] of Object.entries(CHECKS)) {
  const errors = runCheck(files);
  console.log(`${name}: ${errors.length === 0 ? 'ok' : 'failed'}`);
  for (const error of errors) console.error(`  ${error}`);
  if (errors.length > 0) process.exitCode = 1;
}
