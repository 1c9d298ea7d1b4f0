import { hasWeekday } from '@pushrod/domain/timers';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBreakpoints } from '../../hooks/useBreakpoints';
import { useField } from '../../hooks/useField';
import { Field } from '../forms/Field';
import { Segment, SegmentGroup } from '../SegmentedControl';

export function WeekdayField({ name, label }) {
  const { t } = useTranslation();
  const { value: days, onChange } = useField(name);
  const { isNarrow } = useBreakpoints();
  return (
    <Field name={name} label={label}>
      <SegmentGroup role="group" aria-label={label} style={isNarrow && styles.wrappedGroup}>
        {t('timers.weekdays', { returnObjects: true }).map((weekday, dayIndex) => (
          <Segment
            key={weekday}
            role="checkbox"
            aria-label={weekday}
            text={weekday[0]}
            isChecked={hasWeekday(days, dayIndex)}
            onPress={() => onChange(days ^ (1 << dayIndex))}
            style={isNarrow && styles.wrappedWeekday}
          />
        ))}
      </SegmentGroup>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets do not fit a narrow screen, so the weekend gets a second row.
  wrappedGroup: { flexWrap: 'wrap' },
  wrappedWeekday: { flexBasis: '18%', maxWidth: '19.5%' },
});
