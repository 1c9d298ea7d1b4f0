import { parseDecimal } from '@pushrod/domain/input';
import { ACTIONS } from '@pushrod/domain/limits';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useField } from '../../hooks/useField';
import { Row } from '../Layout';
import { PositionSlider } from '../PositionSlider';
import { ChoiceField } from './ChoiceField';
import { Field } from './Field';
import { FormInput } from './TextField';

/** The `action` and `targetPct` of an event or a timer. */
export function ActionFields() {
  const { t } = useTranslation();
  const action = useWatch({ name: 'action' });
  const { value: targetText, onChange } = useField('targetPct');
  const label = t('rules.target');
  const setTarget = (targetPct) => onChange(String(targetPct));

  return (
    <>
      <ChoiceField
        name="action"
        label={t('rules.action')}
        options={ACTIONS}
        labelsKey="rules.actions"
      />
      {action === 'position' && (
        <Field name="targetPct" label={label}>
          <Row>
            <PositionSlider
              label={label}
              value={parseDecimal(targetText) || 0}
              onChange={setTarget}
              onCommit={setTarget}
            />
            <View style={styles.input}>
              <FormInput
                name="targetPct"
                label={label}
                suffix={t('units.percentSign')}
                keyboardType="number-pad"
              />
            </View>
          </Row>
        </Field>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { width: 100 },
});
