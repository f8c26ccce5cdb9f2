export type CodeLink = { section: "friends" | "challenges"; code: string };

const CODE_PATTERN = /^[a-z0-9]{6}$/i;
const LINK_CODE_PATTERN = /[?&]code=(\w+)/;
const SOCIAL_LINK_PATTERN = /^[^?]*\/social\?/;
const INVITE_SECTION_PATTERN = /[?&]section=challenges\b/;

/** Returns the friend or invite code in `text`, which may be a pasted link, or null if malformed. */
export function parseCode(text: string): string | null {
  const code = LINK_CODE_PATTERN.exec(text)?.[1] ?? text.replace(/[\s-]/g, "");
  return CODE_PATTERN.test(code) ? code.toUpperCase() : null;
}

/** Returns null unless `url` opens the Social tab with a well-formed code. */
export function parseCodeLink(url: string): CodeLink | null {
  const code = SOCIAL_LINK_PATTERN.test(url) ? parseCode(url) : null;
  if (code === null) return null;
  return { section: INVITE_SECTION_PATTERN.test(url) ? "challenges" : "friends", code };
}
