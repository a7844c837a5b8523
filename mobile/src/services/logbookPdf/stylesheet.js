import { colors, statusTones, tones } from "../../theme.js";
import { Markup } from "./markup.js";

// Borders carry the colour, since printers drop backgrounds.
const statusRules = Object.entries(statusTones).map(
  ([status, tone]) =>
    `.status.${status} { color: ${tones[tone].text}; border-color: ${tones[tone].accent}; }`,
);

export const STYLESHEET = new Markup(`
  @page {
    size: A4;
    margin: 16mm 14mm;
    @bottom-right { content: counter(page) " of " counter(pages); font: 8pt sans-serif; color: ${colors.muted}; }
  }
  body { margin: 0; font: 9.5pt/1.4 -apple-system, Roboto, system-ui, sans-serif; color: ${colors.text};
    overflow-wrap: anywhere; }
  h1, h2, h3, h4, p { margin: 0; }
  h1 { font-size: 20pt; line-height: 1.2; }
  h2 { margin: 18pt 0 4pt; font-size: 13pt; color: ${colors.primaryText}; break-after: avoid; }
  h3 { font-size: 10.5pt; }
  header { padding-bottom: 10pt; border-bottom: 2pt solid ${colors.primary}; }
  header > * + * { margin-top: 3pt; }
  .kicker { font-weight: 700; color: ${colors.primary}; }
  .muted { font-size: 8.5pt; color: ${colors.muted}; }
  .text { margin-top: 3pt; white-space: pre-wrap; }
  h3, .text { unicode-bidi: plaintext; }

  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 3pt 8pt 3pt 0; border-bottom: 0.5pt solid ${colors.border}; text-align: left; vertical-align: top; }
  thead th { font-size: 8.5pt; color: ${colors.muted}; }
  .category { break-after: avoid; }
  .category th { padding-top: 8pt; }
  .figure { width: 1%; padding: 3pt 0 3pt 14pt; text-align: right; white-space: nowrap; }
  .dates { white-space: nowrap; }
  .complete { font-weight: 700; color: ${colors.success}; }

  article { padding: 7pt 0; border-bottom: 0.5pt solid ${colors.border}; break-inside: avoid; }
  article.long { break-inside: auto; }
  .row { display: flex; justify-content: space-between; align-items: flex-start; gap: 12pt; break-inside: avoid; }
  .heading { break-after: avoid; }
  .status { flex: none; padding: 1pt 6pt; border: 0.75pt solid; border-radius: 5pt; font-size: 8pt; font-weight: 700; }
  ${statusRules.join("\n")}
  .line { margin: 4pt 0 0 10pt; }
  .remark { margin-top: 5pt; padding-left: 8pt; border-left: 1.5pt solid ${colors.primaryBorder}; }
  .signed { flex: none; width: 85pt; text-align: right; }
  .signature { display: block; width: 85pt; height: 34pt; fill: none; stroke: ${colors.text}; stroke-width: 5;
    stroke-linecap: round; stroke-linejoin: round; }
  .missing { font-size: 8pt; font-style: italic; color: ${colors.warning}; }
`);
