import { renderPrintablePage, renderTable } from "./printable-page";

test("a printable page keeps text as text in every position", () => {
  const text = "<script>";
  const body = renderTable([text], [[text]]);

  const page = renderPrintablePage({
    overline: text,
    title: text,
    subtitle: text,
    body,
    footer: text,
  });

  expect(page).not.toContain(text);
  expect(page.match(/&#60;script&#62;/g)).toHaveLength(7);
});
