import { html } from "./html";

test("escapes markup and quotes in a value", () => {
  expect(html`${`<b a="1" b='2'>&`}`.markup).toBe("&#60;b a=&#34;1&#34; b=&#39;2&#39;&#62;&#38;");
});

test("does not escape a nested template twice", () => {
  expect(html`<p>${html`<i>${"&"}</i>`}</p>`.markup).toBe("<p><i>&#38;</i></p>");
});

test("joins a list, keeps zero and omits null", () => {
  expect(html`${["<", 0, null]}`.markup).toBe("&#60;0");
});
