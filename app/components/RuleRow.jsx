import { useTranslation } from 'react-i18next';
import { useActions, useIsOffline } from '../hooks/useAppStore';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { layoutStyles, Row } from './Layout';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

/** An event or a timer: `children` open its form, and the toggle saves at once. */
export function RuleRow({ rule, ruleType, name, onEdit, onToggled, children, ...props }) {
  const { t } = useTranslation();
  const { saveRule } = useActions();
  const [saveEnabled, isSaving] = useAsyncAction(async (enabled) => {
    const savedRule = await saveRule(rule.deviceId, ruleType, { ...rule, enabled });
    onToggled?.(savedRule);
  });

  return (
    <Row {...props}>
      <Touchable onPress={() => onEdit(rule.id)} style={layoutStyles.fill}>
        {children}
      </Touchable>
      <Toggle
        label={t('rules.enable', { rule: name })}
        value={rule.enabled}
        disabled={useIsOffline() || isSaving}
        onChange={saveEnabled}
      />
    </Row>
  );
}
