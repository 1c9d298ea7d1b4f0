import { TIME_ZONES } from '@pushrod/domain/timers';
import { useField } from '../../hooks/useField';
import { Gap } from '../../theme';
import { Button } from '../Button';
import { Column } from '../Layout';
import { TextField } from './TextField';

const MAX_SUGGESTION_COUNT = 5;

/** Makes "São Paulo" match America/Sao_Paulo. */
const normalizeQuery = (text) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');

function findSuggestions(text) {
  const query = normalizeQuery(text);
  if (query === '' || TIME_ZONES.includes(text)) return [];
  const matches = TIME_ZONES.filter((timeZone) => normalizeQuery(timeZone).includes(query));
  return matches.slice(0, MAX_SUGGESTION_COUNT);
}

export function TimeZoneField({ name, ...props }) {
  const { value, onChange } = useField(name);
  return (
    <Column gap={Gap.tiny}>
      <TextField name={name} autoCapitalize="none" selectTextOnFocus {...props} />
      {findSuggestions(value).map((timeZone) => (
        <Button
          key={timeZone}
          label={timeZone}
          variant="secondary"
          onPress={() => onChange(timeZone)}
        />
      ))}
    </Column>
  );
}
