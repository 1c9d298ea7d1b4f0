import { useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { describeFieldError } from '../../helpers/fields';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Color, Gap, Radius, Size } from '../../theme';
import { Column } from '../Layout';
import { Text } from '../Text';

/** An input's label, and below the input its error or else its hint. */
export function Field({ name, label, hint, style, children }) {
  const { getValues } = useFormContext();
  const error = useFormState({ name }).errors[name];
  const errorText = error && describeFieldError(name, error, getValues('tempUnit'));
  useAnnouncement(errorText);
  return (
    <Column gap={Gap.tiny} style={style}>
      <Text variant="caption" color="text">
        {label}
      </Text>
      {children}
      {error && (
        <Text role="alert" variant="caption" color="error">
          {errorText}
        </Text>
      )}
      {!error && Boolean(hint) && <Text variant="caption">{hint}</Text>}
    </Column>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: Size.control,
    paddingHorizontal: Gap.large,
    borderWidth: 1,
    borderRadius: Radius.control,
    borderColor: Color.housing,
    backgroundColor: Color.card,
  },
});
