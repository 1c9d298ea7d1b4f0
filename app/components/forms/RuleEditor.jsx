import { useTranslation } from 'react-i18next';
import { useActions } from '../../hooks/useAppStore';
import { usePolledDevice } from '../../hooks/usePolledDevice';
import { useResource } from '../../hooks/useResource';
import { NEW_RULE_ID } from '../../navigation/linking';
import { DeleteButton } from '../DeleteButton';
import { DevicePlaceholder } from '../DevicePlaceholder';
import { EmptyState, LoadingState } from '../EmptyState';
import { FormScreen } from './FormScreen';

const TAB_NAMES = { events: 'Thermo', timers: 'Timers' };

/** Loads the route's event or timer, and renders `RuleForm` for it or for `newRule`. */
export function RuleEditor({ route, navigation, ruleType, newRule, RuleForm }) {
  const { t } = useTranslation();
  const { deviceId, ruleId } = route.params;
  const { saveRule, deleteRule } = useActions();
  const { device, ...devicePolling } = usePolledDevice(deviceId);
  const { data: rules, ...polling } = useResource(deviceId, ruleType);
  const isNew = ruleId === NEW_RULE_ID;
  const rule = isNew ? newRule : rules?.find(({ id }) => id === ruleId);

  const closeEditor = () => navigation.popTo('Device', { deviceId, screen: TAB_NAMES[ruleType] });

  async function deleteAndClose() {
    await deleteRule(deviceId, ruleType, rule);
    closeEditor();
  }

  if (!device) return <DevicePlaceholder {...devicePolling} />;
  return (
    <FormScreen title={t(`${ruleType}.${isNew ? 'newTitle' : 'editTitle'}`)} onClose={closeEditor}>
      {!rules && <LoadingState {...polling} />}
      {rules && !rule && <EmptyState icon="trash-outline" title={t(`${ruleType}.missing`)} />}
      {rules && rule && (
        <RuleForm
          deviceId={deviceId}
          rule={rule}
          rules={rules}
          saveRecord={(record) => saveRule(deviceId, ruleType, record)}
          onSaved={closeEditor}
        >
          {!isNew && (
            <DeleteButton
              label={t(`${ruleType}.delete`)}
              dialog={t(`${ruleType}.deleteDialog`, { returnObjects: true })}
              onDelete={deleteAndClose}
            />
          )}
        </RuleForm>
      )}
    </FormScreen>
  );
}
