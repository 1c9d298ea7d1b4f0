<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Simulator · Pushrod</title>
    <link rel="icon" href="/auth/assets/mark.svg" />
    <link rel="stylesheet" href="style.css" />
    <script type="module" src="page.js"></script>
  </head>
  <body>
    <header>
      <h1>Simulator</h1>
      <p>
        The real device agent on simulated hardware. <a href="/" target="_blank">Open the app</a>
      </p>
      <p role="alert" hidden>No connection. Is <code>npm run dev</code> still running?</p>
    </header>
    <main></main>

    <template>
      <form>
        <hgroup>
          <h2 data-text="name"></h2>
          <p data-text="identity"></p>
        </hgroup>
        <svg viewBox="0 0 320 56" aria-hidden="true">
          <path class="track" d="M176 36h130" />
          <g class="rod">
            <rect x="30" y="29" width="138" height="14" />
            <circle cx="176" cy="36" r="8" />
          </g>
          <g class="housing">
            <circle cx="11" cy="36" r="7" />
            <rect x="18" y="2" width="84" height="16" rx="6" />
            <rect x="18" y="2" width="28" height="50" rx="6" />
            <rect x="18" y="21" width="144" height="31" rx="6" />
          </g>
        </svg>
        <dl>
          <div>
            <dt>True position</dt>
            <dd data-text="position"></dd>
          </div>
          <div>
            <dt>Tracked</dt>
            <dd data-text="trackedPosition"></dd>
          </div>
          <div>
            <dt>Motor</dt>
            <dd data-text="motor"></dd>
          </div>
        </dl>
        <p class="warnings" data-text="warnings"></p>
        <label
          >Temperature, °C
          <input name="tempC" type="number" min="-55" max="125" step="any" required
        /></label>
        <input name="tempC" type="range" min="-10" max="45" step="0.1" aria-label="Temperature" />
        <label>Power <input name="hasPower" type="checkbox" role="switch" /></label>
        <label>Wi-Fi <input name="hasWifi" type="checkbox" role="switch" /></label>
        <label>Broken sensor <input name="isSensorBroken" type="checkbox" role="switch" /></label>
        <label
          >Ignore commands <input name="isIgnoringCommands" type="checkbox" role="switch"
        /></label>
      </form>
    </template>
  </body>
</html>
