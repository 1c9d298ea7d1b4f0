// A second submit cancels the first response, so a double tap on sign-up would create the account
// and then show that its e-mail is taken. The timeout allows a retry of a request that stalls.
const RESUBMIT_TIMEOUT_MS = 5000;

document.querySelector('form').addEventListener('submit', ({ target }) => {
  const button = target.querySelector('button');
  button.disabled = true;
  setTimeout(() => (button.disabled = false), RESUBMIT_TIMEOUT_MS);
});
