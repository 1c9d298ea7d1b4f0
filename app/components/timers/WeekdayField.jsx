import { hasWeekday } from '@pushrod/domain/timers';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field } from '../forms/Field';
import { Segment, SegmentGroup } from '../SegmentedControl';

export function WeekdayField({ name, label }) {
  const { t } = useTranslation();
  const { value: days, onChange } = useController({ name }).field;
  return (
    <Field name={name} label={label}>
      <SegmentGroup role="group" aria-label={label}>
        {t('timers.weekdays', { returnObjects: true }).map((weekday, dayIndex) => (
          <Segment
            key={weekday}
            role="checkbox"
            aria-label={weekday}
            text={weekday[0]}
            isChecked={hasWeekday(days, dayIndex)}
            onPress={() => onChange(days ^ (1 << dayIndex))}
            style={styles.weekday}
          />
        ))}
      </SegmentGroup>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Seven full-width touch targets do not fit a 320-point screen.
  weekday: { minWidth: 0 },
});
