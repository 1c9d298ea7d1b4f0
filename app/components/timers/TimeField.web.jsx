import { View } from 'react-native';
import { useField } from '../../hooks/useField';
import { Color, FontFamily, FontSize } from '../../theme';
import { Field, fieldStyles } from '../forms/Field';

const INPUT_STYLE = {
  flex: 1,
  border: 0,
  background: 'none',
  color: Color.text,
  colorScheme: 'dark',
  fontFamily: FontFamily.regular,
  fontSize: FontSize.heading,
};

export function TimeField({ name, label, hint }) {
  const { isInvalid, ...field } = useField(name);
  return (
    <Field name={name} label={label} hint={hint}>
      <View style={fieldStyles.box}>
        <input
          {...field}
          type="time"
          aria-label={label}
          aria-invalid={isInvalid}
          style={INPUT_STYLE}
        />
      </View>
    </Field>
  );
}
