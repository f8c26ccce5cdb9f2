/** Markup in which all text has been escaped. Only the `html` tag creates it. */
export type Html = { readonly markup: string };

export type HtmlContent = Html | string | number | null | readonly HtmlContent[];

function renderContent(content: HtmlContent | undefined): string {
  if (content === null || content === undefined) return "";
  if (typeof content !== "object")
    return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  return "markup" in content ? content.markup : content.map(renderContent).join("");
}

/** A template tag that escapes strings, joins lists and omits null. Quote every attribute. */
export function html(parts: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return { markup: parts.map((part, index) => part + renderContent(values[index])).join("") };
}
