import { colors } from '@/constants/colors';
import { PAGE_MARGIN_POINTS } from '@/constants/print';

/** Uses the system's fonts, since the print view loads nothing from the network or the bundle. */
const STATIC_CSS = `
@page {
  size: letter;
  margin: ${PAGE_MARGIN_POINTS}pt;
  font: 8pt Arial, sans-serif;
  color: ${colors.mutedText};
  @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); }
}
* { box-sizing: border-box; margin: 0; }
body {
  font: 10pt/1.4 Roboto, -apple-system, 'Helvetica Neue', Arial, sans-serif;
  color: ${colors.text};
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
header { padding-bottom: 8pt; border-bottom: 2pt solid ${colors.primary}; }
h1 { font-size: 22pt; line-height: 1.25; color: ${colors.primary}; overflow-wrap: anywhere; }
h2 { font-size: 13pt; margin-bottom: 2pt; color: ${colors.primary}; break-after: avoid; }
section { margin-top: 14pt; break-inside: avoid; }
section.long { break-inside: auto; }
.note { font-size: 8.5pt; font-weight: normal; color: ${colors.mutedText}; }
.met { color: ${colors.success}; font-weight: bold; }
.figures { display: flex; gap: 8pt; margin-top: 12pt; }
.figure { flex: 1; padding: 8pt 10pt; border-radius: 8pt; background: ${colors.surfaceTint}; }
.figure strong { display: block; font-size: 22pt; line-height: 1.2; color: ${colors.primary}; }
table { width: 100%; margin: 4pt 0; border-collapse: collapse; font-size: 9pt; }
tr { break-inside: avoid; border-bottom: 0.5pt solid ${colors.divider}; }
th, td { padding: 2.5pt 8pt 2.5pt 0; text-align: left; }
thead th { color: ${colors.mutedText}; }
.bars th { white-space: nowrap; }
.bars .note { width: 100%; white-space: pre-line; }
.bars td:last-child { min-width: 148pt; }
.nowrap { white-space: nowrap; }
.bar { display: block; width: 90pt; height: 8px; }
.chart { display: block; width: 100%; break-inside: avoid; }
.axis { font-size: 11px; fill: ${colors.mutedText}; }
.level { font-weight: bold; text-anchor: middle; }
`;

/** Escapes every code point, so that `text` can close neither the string nor the style element. */
function createCssString(text: string): string {
  return `'${Array.from(text, (character) => `\\${character.codePointAt(0)?.toString(16)}`).join('')}'`;
}

/** `footerText` identifies a printed page that is separated from the first. */
export function createProgressCss(footerText: string): string {
  return `${STATIC_CSS}@page { @bottom-left { content: ${createCssString(footerText)}; } }`;
}
