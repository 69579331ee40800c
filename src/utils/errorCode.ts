const CONSTANT_CASE_PATTERN = /^[A-Z][A-Z0-9_]*$/;

/** The `code` of a native module's error, if it is a constant such as ENOENT. */
export function getErrorCode(error: unknown): string {
  const code = error instanceof Object && 'code' in error ? String(error.code) : '';
  return CONSTANT_CASE_PATTERN.test(code) ? code : 'UNKNOWN';
}
