import { useTranslation } from 'react-i18next';
import { useResource } from '../../hooks/useResource';
import { useServerTime } from '../../hooks/useServerTime';
import { Button } from '../Button';
import { LoadingState } from '../EmptyState';
import { Card, layoutStyles, Row } from '../Layout';
import { Heading, Text } from '../Text';
import { ActivityRow } from './ActivityRow';

export function RecentActivity({ deviceId, rowCount, onSeeAll }) {
  const { t } = useTranslation();
  const { data: commands, ...polling } = useResource(deviceId, 'commands');
  const now = useServerTime();
  return (
    <Card>
      <Row>
        <Heading style={layoutStyles.fill}>{t('activity.recent')}</Heading>
        {commands?.length > 0 && (
          <Button label={t('activity.seeAll')} variant="link" shape="text" onPress={onSeeAll} />
        )}
      </Row>
      {!commands && <LoadingState {...polling} />}
      {commands?.length === 0 && <Text color="secondaryText">{t('activity.empty')}</Text>}
      {commands?.slice(0, rowCount).map((command) => (
        <ActivityRow key={command.id} command={command} now={now} />
      ))}
    </Card>
  );
}
