import { LIMITS } from '@pushrod/domain/limits';
import { useContext } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { useField } from '../../hooks/useField';
import { Color, FontFamily, FontSize, Gap, MAX_FONT_SCALE } from '../../theme';
import { Text } from '../Text';
import { Field, fieldStyles } from './Field';
import { SubmitContext } from './FormScreen';

// iOS's decimal pad has no minus sign, and a browser on iOS shows it for `numeric`.
const SIGNED_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
});

// iOS makes the highlight translucent by itself, and draws the cursor in the same color.
const SELECTION_COLOR = Platform.OS === 'android' ? Color.selection : Color.accent;

function getKeyboardType({ min }) {
  if (min < 0) return SIGNED_KEYBOARD;
  return Number.isInteger(min) ? 'number-pad' : 'decimal-pad';
}

export function TextField({ name, label, hint, style, ...inputProps }) {
  return (
    <Field name={name} label={label} hint={hint} style={style}>
      <FormInput name={name} label={label} {...inputProps} />
    </Field>
  );
}

export function NumberField(props) {
  return <TextField keyboardType={getKeyboardType(LIMITS[props.name])} {...props} />;
}

export function FormInput({ name, label, suffix, formatText = (text) => text, ...props }) {
  const submitForm = useContext(SubmitContext);
  const { ref, value, isInvalid, onChange, onBlur } = useField(name);
  return (
    <View style={styles.container}>
      <TextInput
        ref={ref}
        value={value}
        onChangeText={(text) => onChange(formatText(text))}
        onBlur={onBlur}
        onSubmitEditing={submitForm}
        aria-label={label}
        aria-invalid={isInvalid}
        autoCorrect={false}
        keyboardAppearance="dark"
        placeholderTextColor={Color.secondaryText}
        selectionColor={SELECTION_COLOR}
        selectionHandleColor={Color.accent}
        cursorColor={Color.accent}
        maxFontSizeMultiplier={suffix && MAX_FONT_SCALE}
        {...props}
        style={[
          fieldStyles.box,
          styles.input,
          suffix && styles.suffixedInput,
          isInvalid && styles.invalidInput,
        ]}
      />
      {suffix && (
        <Text color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.suffix}>
          {suffix}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { color: Color.text, fontFamily: FontFamily.regular, fontSize: FontSize.cardTitle },
  suffixedInput: { paddingRight: 38 },
  invalidInput: { borderColor: Color.error },
  suffix: { position: 'absolute', right: Gap.large, pointerEvents: 'none' },
});
