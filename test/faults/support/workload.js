import fc from 'fast-check';

const REQUEST_INTERVAL_MS = 150;
const IDLE_EVENT = { direction: 'fall', thresholdC: 0, hysteresisC: 1, action: 'retract' };

/**
 * Sends moves, Stops and edits of an event that never fires, without waiting for the responses.
 * Returns a function that stops it, and resolves to the HTTP statuses that it saw.
 */
export async function startWorkload({ account, devicePath }, seed) {
  const eventsPath = `${devicePath}/thermo-events`;
  const { id: eventId } = await account.post(eventsPath, IDLE_EVENT);
  const kinds = fc.sample(fc.constantFrom('extend', 'extend', 'extend', 'stop', 'edit'), {
    seed,
    numRuns: 1000,
  });
  const statuses = new Set();
  const requests = [];

  async function sendRequest(method, path, body) {
    // A request fails without a status while the server is down.
    const response = await account.request(method, path, body).catch(() => null);
    if (response) statuses.add(response.status);
    return response?.status === 200 ? response.body : null;
  }

  async function editEvent(thresholdC) {
    const event = (await sendRequest('GET', eventsPath))?.find(({ id }) => id === eventId);
    if (event) await sendRequest('PUT', `${eventsPath}/${eventId}`, { ...event, thresholdC });
  }

  const interval = setInterval(() => {
    const index = requests.length % kinds.length;
    const kind = kinds[index];
    requests.push(
      kind === 'edit'
        ? editEvent(index / 100)
        : sendRequest('POST', `${devicePath}/commands`, { kind }),
    );
  }, REQUEST_INTERVAL_MS);

  return async function stopWorkload() {
    clearInterval(interval);
    await Promise.all(requests);
    return [...statuses];
  };
}
