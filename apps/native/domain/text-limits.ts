import { z } from "zod";

/** Lengths in Unicode code points. A test compares them with the server's OpenAPI file. */
export const TEXT_LIMITS = {
  displayName: 40,
  title: 80,
  note: 500,
  experimentVariant: 500,
  chatMessage: 2_000,
  capsuleBody: 5_000,
};

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** The server rejects U+0000 and unpaired surrogates. */
export function isValidCharacter(character: string): boolean {
  const codePoint = character.codePointAt(0) ?? 0;
  return codePoint !== 0 && (codePoint < 0xd800 || codePoint > 0xdfff);
}

const TEXT_ISSUES = ["required", "tooLong", "invalidText"] as const;

/** The schemas below use these locale keys as their messages. */
export function isTextIssue(message: string | undefined): message is (typeof TEXT_ISSUES)[number] {
  return TEXT_ISSUES.some((issue) => issue === message);
}

export function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine((text) => countCodePoints(text.trim()) <= maxLength, "tooLong")
    .refine((text) => Array.from(text).every(isValidCharacter), "invalidText");
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createOptionalTextSchema(maxLength).refine((text) => text.trim() !== "", "required");
}
