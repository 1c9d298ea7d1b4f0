@font-face {
  font-family: Manrope;
  font-weight: 500;
  font-display: swap;
  src: url('/auth/fonts/500Medium/Manrope_500Medium.ttf');
}

@font-face {
  font-family: Manrope;
  font-weight: 700;
  font-display: swap;
  src: url('/auth/fonts/700Bold/Manrope_700Bold.ttf');
}

/* The colors of app/theme.js. */
:root {
  --background: #1b1b1b;
  --card: #282424;
  --control: #393535;
  --text: #f8f8f8;
  --secondary-text: #adadad;
  --accent: #ffb267;
  --on-accent: #211d1d;
  --error: #ff6b6b;
  --error-surface: #3a2424;
  --inactive: #857f7f;
}

/* Makes 1rem follow Dynamic Type on iOS. On macOS this font is a fixed 13px. */
@supports (-webkit-touch-callout: none) {
  :root {
    font: -apple-system-body;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

body {
  display: grid;
  grid-template-columns: minmax(0, 26rem);
  place-content: center;
  gap: 24px;
  min-height: 100svh;
  padding: 24px 16px;
  background: var(--background);
  color: var(--secondary-text);
  font:
    500 0.9375rem/1.45 Manrope,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 0.8125rem;
}

header strong,
h1 {
  display: block;
  color: var(--text);
  font-weight: 500;
  line-height: 1.2;
}

header strong {
  font-size: min(2rem, 12vw);
}

h1 {
  font-size: 1.375rem;
}

main,
form {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

main {
  padding: 24px clamp(16px, 5vw, 24px);
  border-radius: 24px;
  background: var(--card);
}

a {
  color: var(--accent);
  font-weight: 700;
  text-underline-offset: 3px;
}

.field {
  display: grid;
  gap: 6px;
  font-size: 0.8125rem;
}

input,
.button {
  width: 100%;
  min-height: 52px;
  padding: 0 14px;
  border-radius: 14px;
  font: inherit;
  /* iOS zooms in on a focused input whose text is smaller than 16px. */
  font-size: max(16px, 1rem);
}

input {
  border: 1px solid var(--inactive);
  background: var(--background);
  color: var(--text);
  caret-color: var(--accent);
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid='true'] {
  border-color: var(--error);
}

[role='alert'] {
  color: var(--error);
}

.banner {
  padding: 12px 14px;
  border-radius: 14px;
  background: var(--error-surface);
}

.button {
  display: grid;
  place-content: center;
  margin-top: 8px;
  border: 0;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  filter: brightness(1.06);
}

a:active,
.button:active,
.button:disabled {
  opacity: 0.7;
}

.alternative {
  margin-block: -6px;
  text-align: center;
}

.alternative a {
  display: inline-block;
  padding: 12px 4px;
}

.footnote {
  padding-top: 16px;
  border-top: 1px solid var(--control);
  font-size: 0.8125rem;
  text-align: center;
  text-wrap: balance;
}
