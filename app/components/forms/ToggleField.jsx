import { useField } from '../../hooks/useField';
import { Fill, Row } from '../Layout';
import { Text } from '../Text';
import { Toggle } from '../Toggle';

export function ToggleField({ name, label, hint }) {
  const { value, onChange } = useField(name);
  return (
    <Row>
      <Fill>
        <Text>{label}</Text>
        <Text variant="caption">{hint}</Text>
      </Fill>
      <Toggle label={label} value={value} onChange={onChange} />
    </Row>
  );
}
