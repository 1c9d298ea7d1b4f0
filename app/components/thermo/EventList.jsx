import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { describeEvent, describeEventState } from '../../helpers/descriptions';
import { useIsOffline, useTempUnit } from '../../hooks/useAppStore';
import { useMoveNowOffer } from '../../hooks/useMoveNowOffer';
import { useServerTime } from '../../hooks/useServerTime';
import { Button } from '../Button';
import { PendingSyncBadge } from '../DeviceNotices';
import { LoadingState } from '../EmptyState';
import { Icon } from '../Icon';
import { Card, Divider, Fill, layoutStyles, Row } from '../Layout';
import { RuleRow } from '../RuleRow';
import { Heading, Text } from '../Text';
import { DIRECTION_COLORS } from './GraphPlot';

const DIRECTION_ICONS = { rise: 'trending-up', fall: 'trending-down' };

export function EventList({ events, polling, onAdd, onEdit }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <Heading style={layoutStyles.fill}>{t('events.title')}</Heading>
        <Button
          label={t('events.add')}
          aria-label={t('events.addLabel')}
          icon="add"
          shape="pill"
          disabled={useIsOffline()}
          onPress={onAdd}
        />
      </Row>
      {!events && <LoadingState {...polling} />}
      {events?.length === 0 && <Text color="secondaryText">{t('events.empty')}</Text>}
      {events?.map((event, index) => (
        <Fragment key={event.id}>
          {index > 0 && <Divider />}
          <EventRow event={event} onEdit={onEdit} />
        </Fragment>
      ))}
    </Card>
  );
}

function EventRow({ event, onEdit }) {
  const tempUnit = useTempUnit();
  const now = useServerTime();
  const offerMoveNow = useMoveNowOffer(event.deviceId);
  const summary = describeEvent(event, tempUnit);
  const iconColor = event.enabled ? DIRECTION_COLORS[event.direction] : 'inactive';
  return (
    <RuleRow rule={event} ruleType="events" name={summary} onEdit={onEdit} onToggled={offerMoveNow}>
      <Row>
        <Icon name={DIRECTION_ICONS[event.direction]} color={iconColor} />
        <Fill gap={2}>
          <Text color={event.enabled ? 'text' : 'secondaryText'}>{summary}</Text>
          <Text variant="caption">{describeEventState(event, tempUnit, now)}</Text>
          <PendingSyncBadge record={event} />
        </Fill>
      </Row>
    </RuleRow>
  );
}
