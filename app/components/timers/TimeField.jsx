import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { Platform } from 'react-native';
import { useField } from '../../hooks/useField';
import { Field, fieldStyles } from '../forms/Field';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

// A date without a daylight-saving change, so that every time of day exists on it.
const REFERENCE_DATE = '2025-01-15';

export function TimeField({ name, label, hint }) {
  const { value: time, onChange } = useField(name);
  const pickerProps = {
    mode: 'time',
    value: moment(`${REFERENCE_DATE}T${time}`).toDate(),
    onValueChange: (_, date) => onChange(moment(date).format('HH:mm')),
  };

  return (
    <Field name={name} label={label} hint={hint}>
      {Platform.OS === 'ios' ? (
        <DateTimePicker {...pickerProps} display="spinner" themeVariant="dark" />
      ) : (
        <Touchable
          aria-label={label}
          aria-valuetext={time}
          onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
          style={fieldStyles.box}
        >
          <Text variant="heading">{time}</Text>
        </Touchable>
      )}
    </Field>
  );
}
