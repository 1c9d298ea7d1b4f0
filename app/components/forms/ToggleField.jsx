import { useController } from 'react-hook-form';
import { Fill, Row } from '../Layout';
import { Text } from '../Text';
import { Toggle } from '../Toggle';

export function ToggleField({ name, label, hint }) {
  const { value, onChange } = useController({ name }).field;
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
