const CODE_PATTERN = /^[a-z0-9]{6}$/i;
const LINK_CODE_PATTERN = /[?&]code=(\w+)/;

/** Returns the friend or invite code in `text`, which may be a pasted link, or null if malformed. */
export function parseCode(text: string): string | null {
  const code = LINK_CODE_PATTERN.exec(text)?.[1] ?? text.replace(/[\s-]/g, "");
  return CODE_PATTERN.test(code) ? code.toUpperCase() : null;
}
