import { ACCOUNT_TOPICS } from './accountTopics.js';
import { SETUP_TOPICS } from './setupTopics.js';
import { STYLESHEET } from './stylesheet.js';
import { TROUBLESHOOTING_TOPICS } from './troubleshootingTopics.js';
import { USAGE_TOPICS } from './usageTopics.js';

// Topics are <details> because a fragment link in a srcdoc iframe navigates to the parent's URL.
const renderTopic = ([title, html]) =>
  `<details><summary>${title}</summary><div>${html}</div></details>`;

const renderChapter = (title, topics) =>
  `<h2>${title}</h2><section>${Object.entries(topics).map(renderTopic).join('')}</section>`;

/** The usage guide as one HTML document that runs no script and makes no request. */
export const renderGuide = () => `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pushrod usage guide</title>
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <main aria-label="Usage guide">
      ${renderChapter('Getting started', SETUP_TOPICS)}
      ${renderChapter('Everyday use', USAGE_TOPICS)}
      ${renderChapter('When something is wrong', TROUBLESHOOTING_TOPICS)}
      ${renderChapter('Your account', ACCOUNT_TOPICS)}
    </main>
  </body>
</html>`;
