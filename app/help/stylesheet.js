import { Color, FontSize, Gap, Radius, Size } from '../theme.js';
import { FONT_URL } from './font.js';

const formatRem = (sizePx) => `${sizePx / 16}rem`;

// The @supports rule makes 1rem follow Dynamic Type on iOS. On macOS that font is a fixed 13px.
export const STYLESHEET = `
  @font-face { font-family: Manrope; src: url(${FONT_URL}); }
  :root { color-scheme: dark; -webkit-text-size-adjust: 100%; }
  @supports (-webkit-touch-callout: none) { :root { font: -apple-system-body; } }
  * { box-sizing: border-box; margin: 0; }
  body {
    max-width: ${Size.form}px;
    margin: 0 auto;
    padding: 0 ${Gap.large}px;
    background: ${Color.background};
    color: ${Color.secondaryText};
    font: ${formatRem(FontSize.body)}/1.55 Manrope, system-ui, sans-serif;
  }
  h2, h3, b { font: inherit; }
  h3, b, dt, summary { color: ${Color.text}; }
  h2 { padding: ${Gap.small}px 0; font-size: ${formatRem(FontSize.caption)}; }
  h3 { font-size: ${formatRem(FontSize.cardTitle)}; }
  * + h3 { margin-top: ${Gap.small}px; }
  section {
    margin-bottom: ${Gap.large}px;
    border-radius: ${Radius.card}px;
    background: ${Color.card};
  }

  details { margin: 0 ${Gap.large}px; }
  details + details { border-top: 1px solid ${Color.control}; }
  details > div { display: grid; gap: ${Gap.medium}px; padding-bottom: ${Gap.section}px; }
  summary {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: ${Gap.medium}px;
    padding: ${Gap.large}px ${Gap.tiny}px ${Gap.large}px 0;
    font-size: ${formatRem(FontSize.cardTitle)};
    line-height: 1.3;
    cursor: pointer;
    -webkit-tap-highlight-color: ${Color.transparent};
  }
  summary::-webkit-details-marker { display: none; }
  summary::after {
    content: '';
    padding: 3.5px;
    border: solid ${Color.secondaryText};
    border-width: 0 2px 2px 0;
    transform: translateY(-2px) rotate(45deg);
  }
  summary:active { opacity: 0.7; }
  summary:focus-visible { outline: 2px solid ${Color.accent}; outline-offset: 2px; }
  [open] summary { color: ${Color.accent}; }
  [open] summary::after { transform: translateY(2px) rotate(225deg); }

  ol, ul { display: grid; gap: ${Gap.small}px; padding-left: ${Gap.section}px; }
  li::marker { color: ${Color.accent}; }
  dd + dt { margin-top: ${Gap.medium}px; }
  figure, pre, .caution {
    padding: ${Gap.medium}px;
    border-radius: ${Radius.control}px;
    background: ${Color.background};
  }
  figcaption, pre { margin-top: ${Gap.small}px; font-size: ${formatRem(FontSize.caption)}; }
  svg { display: block; max-width: 400px; margin: 0 auto; }
  pre { color: ${Color.text}; white-space: pre-wrap; }
  .caution { background: ${Color.accentSurface}; color: ${Color.accent}; }
`;
