import { palettes } from './colors';

const { text, muted, outline, hairline, accentText, card } = palettes.light;

/** In points. */
export const PAGE_MARGIN = 42;

/** For an element of the class `printed`. It has no fills, which a printer would leave out. */
export const PRINT_CSS = `
.printed { font: 9.5pt/1.35 system-ui, sans-serif; color: ${text}; background: ${card}; overflow-wrap: anywhere; }
.printed h1 { margin: 0; font-size: 22pt; line-height: 1.2; color: ${accentText}; }
.printed h2 { margin: 20pt 0 4pt; font-size: 13pt; break-after: avoid; }
.printed .lead { margin: 4pt 0; font-size: 12pt; }
.printed .aside { font-size: 0.85em; font-weight: 400; color: ${muted}; white-space: pre-line; break-after: avoid; }
.printed .notice { padding: 8pt; border: 1.5pt solid ${text}; border-radius: 6pt; font-weight: 700; }
.printed table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: inherit; }
.printed th, .printed td { padding: 2.5pt 8pt 2.5pt 0; text-align: left; vertical-align: top; unicode-bidi: plaintext; }
.printed th { font-weight: 600; }
.printed thead th { font-size: 0.85em; color: ${muted}; border-bottom: 1pt solid ${text}; }
.printed tbody { border-top: 0.5pt solid ${outline}; break-inside: avoid; }
.printed .continued { border-top: none; }
.printed .continued th { font-weight: 400; color: ${muted}; }
.printed tr { break-inside: avoid; }
.printed .group { padding-top: 0.6em; font-weight: 700; }
.printed .group .aside { margin-left: 0.5em; }
.printed .note { white-space: pre-wrap; font-style: italic; }
.printed .week { margin-top: 14pt; }
.printed .week tbody { border: none; break-inside: auto; }
.printed .week th, .printed .week td { padding: 0.4em 0; vertical-align: middle; border-bottom: 0.5pt solid ${outline}; }
.printed .week tbody th { padding-right: 0.6em; }
.printed .week thead th, .printed .week td { text-align: center; }
.printed .week tbody td { border-left: 0.5pt solid ${hairline}; }
.printed .week .group { padding-top: 1em; color: ${accentText}; }
.printed .circle { display: block; margin: auto; width: 1.3em; height: 1.3em; border: 1.25pt solid ${text}; border-radius: 50%; }
`;

/** iOS takes its margins from the print call instead. */
export const PAGE_CSS = `@page {
  margin: ${PAGE_MARGIN}pt;
  @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt system-ui, sans-serif; color: ${muted}; }
}`;

/** In a browser, the page to print lies hidden beside the app, and takes its place on paper. */
export const BESIDE_THE_APP_CSS = `
@media screen { .printed { display: none; } }
@media print {
  html, body { height: auto; margin: 0; overflow: visible; background: ${card}; color-scheme: light; }
  body > :not(.printed) { display: none !important; }
}`;
