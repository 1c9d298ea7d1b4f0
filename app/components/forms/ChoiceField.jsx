import { useTranslation } from 'react-i18next';
import { useField } from '../../hooks/useField';
import { SegmentedControl } from '../SegmentedControl';
import { Field } from './Field';

/** `labelsKey` is the translation key under which each option has its label. */
export function ChoiceField({ name, label, hint, options, labelsKey }) {
  const { t } = useTranslation();
  const { value, onChange } = useField(name);
  return (
    <Field name={name} label={label} hint={hint}>
      <SegmentedControl
        label={label}
        options={options}
        getOptionLabel={(option) => t(`${labelsKey}.${option}`)}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
