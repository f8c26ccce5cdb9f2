import { useTranslation } from "react-i18next";

import { isTextIssue } from "@/domain/text-limits";

/** The returned function translates an issue of a text schema, and passes any other through. */
export function useTextIssueFormatter(
  maxLength: number,
): (issue: string | undefined) => string | undefined {
  const { t } = useTranslation("common", { keyPrefix: "validation" });
  return (issue) => (isTextIssue(issue) ? t(issue, { maxLength }) : issue);
}
