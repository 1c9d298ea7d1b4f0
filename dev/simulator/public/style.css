@font-face {
  font-family: Manrope;
  src: url('/auth/fonts/500Medium/Manrope_500Medium.ttf');
}

/* The colors of app/theme.js. */
:root {
  --card: #282424;
  --control: #393535;
  --inactive: #857f7f;
  --secondary-text: #adadad;
  --accent: #ffb267;
  background: #1b1b1b;
  color: #f8f8f8;
  accent-color: var(--accent);
  font:
    15px/1.45 Manrope,
    system-ui;
}

* {
  box-sizing: border-box;
  margin: 0;
  font-weight: normal;
}

body {
  max-width: 1440px;
  margin: auto;
  padding: 24px 16px;
}

h1 {
  font-size: 32px;
}

h2,
dd {
  font-size: 20px;
  font-variant-numeric: tabular-nums;
}

p,
dt {
  color: var(--secondary-text);
}

form p,
dt {
  font-size: 13px;
}

a,
[role='alert'],
.warnings {
  min-height: 1lh;
  color: var(--accent);
}

main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(288px, 1fr));
  gap: 12px;
  margin-top: 24px;
}

form {
  display: grid;
  padding: 20px;
  border-radius: 24px;
  background: var(--card);
}

dl,
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
}

dl div {
  flex: 1;
}

svg {
  margin: 24px 0;
  fill: currentColor;
}

circle {
  fill: none;
  stroke: currentColor;
  stroke-width: 6;
}

.track {
  stroke: var(--inactive);
  stroke-dasharray: 3 5;
}

.housing {
  color: #5a5555;
}

.rod {
  color: var(--accent);
  translate: calc(var(--position) * 130px);
  transition: translate 220ms linear;
}

.unpowered .rod {
  color: var(--inactive);
}

[type='number'] {
  width: 96px;
  padding: 10px 12px;
  border: 0;
  border-radius: 14px;
  background: var(--control);
  font: inherit;
}

[type='range'] {
  height: 44px;
}

[role='switch'] {
  appearance: none;
  width: 48px;
  height: 28px;
  border-radius: 14px;
  background: radial-gradient(circle, white 10.5px, transparent 11.5px) left / 28px no-repeat
    var(--inactive);
  cursor: pointer;
  transition: background 120ms;
}

[role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}
