import { Color, FontSize } from '../theme.js';

export const HYSTERESIS_FIGURE = `
  <figure>
    <svg viewBox="0 0 300 160" role="img" font-size="${FontSize.caption}">
      <title>A temperature line that rises above 28 °C three times and fires the event twice</title>
      <rect x="40" y="56" width="260" height="48" fill="${Color.accentSurface}" />
      <path d="M40 56h260" stroke="${Color.accent}" stroke-dasharray="4 4" />
      <path d="M40 104h260" stroke="${Color.cold}" stroke-dasharray="4 4" />
      <path
        d="M42 138C58 130 66 80 76 56S98 36 108 56S126 76 136 56S156 30 168 56S182 86 192 104
          S222 138 238 104S252 72 262 56S284 30 298 28"
        fill="none" stroke="${Color.text}" stroke-width="2" stroke-linecap="round"
      />
      <g fill="${Color.accent}">
        <text y="60">28 °C</text>
        <circle cx="76" cy="56" r="5" />
        <circle cx="262" cy="56" r="5" />
        <text x="70" y="24" text-anchor="middle">Fires</text>
        <text x="256" y="24" text-anchor="middle">Fires</text>
      </g>
      <circle cx="136" cy="56" r="4.5" fill="${Color.background}" stroke="${Color.secondaryText}" />
      <text x="140" y="24" text-anchor="middle" fill="${Color.secondaryText}">Ignored</text>
      <g fill="${Color.cold}">
        <text y="108">26 °C</text>
        <circle cx="192" cy="104" r="5" />
        <text x="188" y="128" text-anchor="end">Ready again</text>
      </g>
    </svg>
    <figcaption>
      “Rises above 28 °C” with a hysteresis of 2 °C. Once it has fired, it waits for the temperature
      to drop below 26 °C before it can fire again.
    </figcaption>
  </figure>`;
