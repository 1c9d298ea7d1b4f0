import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { Field, fieldStyles } from '../forms/Field';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

// A date without a daylight-saving change, so that every time of day exists on it.
const REFERENCE_DATE = '2025-01-15';

export function TimeField({ name, label, hint }) {
  const { value: time, onChange } = useController({ name }).field;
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
