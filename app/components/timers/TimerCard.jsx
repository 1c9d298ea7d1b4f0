import { hasWeekday } from '@pushrod/domain/timers';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeAction, describeNextRun } from '../../helpers/descriptions';
import { formatDuration, joinDetails } from '../../helpers/format';
import { useServerTime } from '../../hooks/useServerTime';
import { Gap } from '../../theme';
import { PendingSyncBadge } from '../DeviceNotices';
import { Column, layoutStyles, Row } from '../Layout';
import { RuleRow } from '../RuleRow';
import { Text } from '../Text';

export function TimerCard({ timer, timeZone, onEdit }) {
  const { t } = useTranslation();
  const now = useServerTime();
  const mode = t(`timers.modeSummaries.${timer.mode}`, {
    duration: formatDuration(timer.durationS),
  });

  return (
    <RuleRow
      rule={timer}
      ruleType="timers"
      name={timer.time}
      onEdit={onEdit}
      align="flex-start"
      style={layoutStyles.card}
    >
      <Column gap={Gap.tiny}>
        <Text variant="title" color={timer.enabled ? 'text' : 'secondaryText'}>
          {timer.time}
        </Text>
        <WeekdayLetters days={timer.days} />
        <Text>{joinDetails(describeAction(timer.action, timer.targetPct), mode)}</Text>
        <Text variant="caption">{describeNextRun(timer, timeZone, now)}</Text>
        <PendingSyncBadge record={timer} />
      </Column>
    </RuleRow>
  );
}

function WeekdayLetters({ days }) {
  const { t } = useTranslation();
  const weekdays = t('timers.weekdays', { returnObjects: true });
  const selectedWeekdays = weekdays.filter((_, dayIndex) => hasWeekday(days, dayIndex));
  return (
    <Row accessible role="img" aria-label={selectedWeekdays.join(', ')}>
      {weekdays.map((weekday) =>
        selectedWeekdays.includes(weekday) ? (
          <Text key={weekday} isBold variant="caption" color="accent" style={styles.selectedLetter}>
            {weekday[0]}
          </Text>
        ) : (
          <Text key={weekday} variant="caption">
            {weekday[0]}
          </Text>
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  selectedLetter: { textDecorationLine: 'underline' },
});
