const MAX_BYTECODE_BYTES = 9_000_000;
const FORBIDDEN_MODULE_PATH = /^(dev|e2e|apps\/mobile\/test)\/|node_modules\/react-native-web\//;
const TEST_LOGIN_DOMAIN = '@tebdila.example';

export interface ReleaseBundle {
  /** Relative to the repository root, with forward slashes. */
  modulePaths: string[];
  sourceText: string;
  bytecodeBytes: number;
}

/** Returns one message for each reason why `bundle` must not be released. */
export function listBundleViolations({ modulePaths, sourceText, bytecodeBytes }: ReleaseBundle): string[] {
  const violations = modulePaths
    .filter(modulePath => FORBIDDEN_MODULE_PATH.test(modulePath))
    .map(modulePath => `contains the development module ${modulePath}`);
  if (sourceText.includes(TEST_LOGIN_DOMAIN)) {
    violations.push(`contains a test login ending in ${TEST_LOGIN_DOMAIN}`);
  }
  if (bytecodeBytes >= MAX_BYTECODE_BYTES) {
    violations.push(`has ${bytecodeBytes} bytes of bytecode, expected fewer than ${MAX_BYTECODE_BYTES}`);
  }
  return violations;
}
