import { mergeCommands } from '../helpers/commands.js';
import { ignoreError } from '../helpers/errors.js';

export const RECENT_COMMAND_COUNT = 20;

/** A resource belongs to a device: `settings`, `events`, `timers`, `commands` or a graph range. */
export function createResourceActions({ store, client, requests }) {
  function updateResource(deviceId, name, computeValue) {
    const { resources } = store.getState();
    const value = computeValue(resources[deviceId]?.[name]);
    store.setState({
      resources: { ...resources, [deviceId]: { ...resources[deviceId], [name]: value } },
    });
  }

  const storeCommands = (deviceId, commands) =>
    updateResource(deviceId, 'commands', (cachedCommands = []) =>
      mergeCommands(cachedCommands, commands).slice(0, RECENT_COMMAND_COUNT),
    );

  function fetchResource(deviceId, name) {
    if (name === 'settings') return client.getSettings(deviceId);
    if (name === 'commands') return client.listCommands(deviceId, { limit: RECENT_COMMAND_COUNT });
    if (name === 'events' || name === 'timers') return client.listRules(deviceId, name);
    return client.getReadings(deviceId, name);
  }

  const loadResource = (deviceId, name) =>
    requests.trackRead(`${deviceId}/${name}`, fetchResource(deviceId, name), (value) => {
      if (name === 'commands') storeCommands(deviceId, value);
      else updateResource(deviceId, name, () => value);
    });

  /** Shows the response at once, then reloads: the unit may have confirmed it in the meantime. */
  async function writeResource({ deviceId, name, request, computeValue }) {
    const reloadResource = () => loadResource(deviceId, name);
    const record = await requests.trackWrite(`${deviceId}/${name}`, request, reloadResource);
    updateResource(deviceId, name, (cachedValue) => computeValue(record, cachedValue));
    reloadResource().catch(ignoreError);
    return record;
  }

  return {
    loadResource,
    storeCommands,

    saveSettings: (deviceId, settings) =>
      writeResource({
        deviceId,
        name: 'settings',
        request: client.updateSettings(deviceId, settings),
        computeValue: (savedSettings) => savedSettings,
      }),

    saveRule: (deviceId, ruleType, rule) =>
      writeResource({
        deviceId,
        name: ruleType,
        request: client.saveRule(deviceId, ruleType, rule),
        computeValue: (savedRule, rules = []) =>
          rules.some(({ id }) => id === savedRule.id)
            ? rules.map((cachedRule) => (cachedRule.id === savedRule.id ? savedRule : cachedRule))
            : [...rules, savedRule],
      }),

    deleteRule: (deviceId, ruleType, rule) =>
      writeResource({
        deviceId,
        name: ruleType,
        request: client.deleteRule(deviceId, ruleType, rule),
        computeValue: (_, rules = []) => rules.filter(({ id }) => id !== rule.id),
      }),

    previewEvent: (deviceId, event) => requests.trackRequest(client.previewEvent(deviceId, event)),
  };
}
