import { html, type Html, type HtmlContent } from "./html";

// A page loads nothing from the network or the app's bundle, so it prints in the system font.
const STYLES = html`<style>
  @page {
    margin: 36pt;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  html {
    color-scheme: only light;
    background: #fff;
  }
  body {
    color: #0d1024;
    font:
      13px/1.5 -apple-system,
      Roboto,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 20px;
    padding: 28px;
    border-radius: 24px;
    color: #fff;
    background: linear-gradient(120deg, #5b21d6, #7c3aed 65%, #b640c0);
  }
  header svg {
    flex: none;
  }
  h1 {
    font-size: 30px;
    font-weight: 800;
    letter-spacing: -0.6px;
    line-height: 1.25;
  }
  h2 {
    margin: 26px 0 8px;
    font-size: 17px;
    break-after: avoid;
  }
  th,
  .overline {
    font-size: 10px;
    font-weight: 700;
    letter-spacing: 1.2px;
    text-transform: uppercase;
  }
  section p,
  section ul {
    margin-bottom: 8px;
  }
  dl {
    display: flex;
    gap: 12px;
    margin-top: 14px;
  }
  dl div {
    display: flex;
    flex: 1;
    flex-direction: column-reverse;
    justify-content: flex-end;
    padding: 14px 16px;
    border-radius: 18px;
    background: #f3f1fa;
  }
  dd {
    font-size: 24px;
    font-weight: 800;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 8px 0 8px 18px;
    border-bottom: 1px solid #e7e5f0;
    text-align: right;
    white-space: nowrap;
  }
  tr > :first-child {
    width: 100%;
    padding-left: 0;
    text-align: left;
    white-space: normal;
  }
  th,
  dt,
  footer {
    color: #62667f;
  }
  footer {
    margin-top: 26px;
    font-size: 11px;
  }
  .bar {
    display: inline-flex;
    width: 110px;
    height: 8px;
    margin-left: 10px;
    border-radius: 4px;
    background: #efedf7;
  }
  .bar span {
    border-radius: 4px;
    background: #7330f0;
  }
</style>`;

const LOGO = html`<svg width="64" height="64" viewBox="0 0 100 100">
  <linearGradient id="flame" x2=".6" y2="1">
    <stop stop-color="#ffb648" />
    <stop offset="1" stop-color="#f0426b" />
  </linearGradient>
  <path
    fill="url(#flame)"
    d="M52 4c3 17 14 24 23 35 6 7 9 15 9 24 0 19-15 33-34 33S16 82 16 63c0-11 5-20 12-27 1 6 4 10 8 12-2-18 4-33 16-44z"
  />
  <path
    d="M36 67l10 10 20-22"
    fill="none"
    stroke="#fff"
    stroke-width="8"
    stroke-linecap="round"
    stroke-linejoin="round"
  />
</svg>`;

type PrintablePage = {
  overline: string;
  title: string;
  subtitle: string;
  body: HtmlContent;
  footer: string;
};

/** Returns a whole document, for `Files.renderPdf`. */
export function renderPrintablePage({
  overline,
  title,
  subtitle,
  body,
  footer,
}: PrintablePage): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLES}
      </head>
      <body>
        <header>
          <div>
            <p class="overline">${overline}</p>
            <h1>${title}</h1>
            <p>${subtitle}</p>
          </div>
          ${LOGO}
        </header>
        ${body}
        <footer>${footer}</footer>
      </body>
    </html>`.markup;
}

export function renderSection(title: string, content: HtmlContent): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

/** A row of up to four large figures. */
export function renderFigures(figures: readonly { label: string; value: string }[]): Html {
  const items = figures.map(
    ({ label, value }) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<dl>${items}</dl>`;
}

/** The first column wraps; the others are right-aligned on one line. */
export function renderTable(headings: readonly string[], rows: readonly HtmlContent[][]): Html {
  const headingCells = headings.map((heading) => html`<th>${heading}</th>`);
  const bodyRows = rows.map(
    (cells) =>
      html`<tr>
        ${cells.map((cell) => html`<td>${cell}</td>`)}
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        ${headingCells}
      </tr>
    </thead>
    <tbody>
      ${bodyRows}
    </tbody>
  </table>`;
}

/** A percentage beside its bar. `fraction` is from 0 to 1. */
export function renderRateBar(fraction: number): Html {
  const percent = Math.round(fraction * 100);
  return html`${percent}%<span class="bar"><span style="width: ${percent}%"></span></span>`;
}
