import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeLastSeen } from '../helpers/descriptions';
import { formatPercent, formatTemperature } from '../helpers/format';
import { useIsLive, useTempUnit } from '../hooks/useAppStore';
import { useLivePosition } from '../hooks/useLivePosition';
import { useServerTime } from '../hooks/useServerTime';
import { Color, Gap, Radius } from '../theme';
import { Icon } from './Icon';
import { Fill, layoutStyles, Row } from './Layout';
import { OnlineStatus } from './OnlineStatus';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const DeviceRow = memo(function DeviceRow({ device, isSelected, onOpen }) {
  const { t } = useTranslation();
  const tempUnit = useTempUnit();
  const isLive = useIsLive(device);
  const now = useServerTime({ isTicking: !device.online });
  const motion = device.motorState !== 'stopped' && t(`device.motorStates.${device.motorState}`);

  return (
    <Touchable
      aria-current={isSelected}
      onPress={() => onOpen(device.id)}
      style={[layoutStyles.card, styles.card, isSelected && styles.selectedCard]}
    >
      <Row>
        <Fill gap={2}>
          <Text variant="cardTitle">{device.name}</Text>
          <OnlineStatus
            device={device}
            detail={device.online ? motion : describeLastSeen(device, now)}
          />
        </Fill>
        <Text variant="heading" color={isLive ? 'text' : 'secondaryText'}>
          {formatTemperature(device.lastTempC, tempUnit)}
        </Text>
      </Row>
      {device.lastSeen && (
        <PositionBar device={device} color={isLive ? Color.accent : Color.inactive} />
      )}
      {device.warnings.map((warning) => (
        <Row key={warning} gap={Gap.small}>
          <Icon name="warning-outline" color="accent" />
          <Text variant="caption" color="accent">
            {t(`warnings.${warning}.title`)}
          </Text>
        </Row>
      ))}
    </Touchable>
  );
});

function PositionBar({ device, color }) {
  const positionPct = useLivePosition(device);
  return (
    <Row>
      <Fill style={styles.bar}>
        <View style={[styles.bar, { width: `${positionPct}%`, backgroundColor: color }]} />
      </Fill>
      <Text style={styles.percent}>{formatPercent(positionPct)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: Color.card },
  selectedCard: { borderColor: Color.accent },
  bar: { height: 6, borderRadius: Radius.round, backgroundColor: Color.control },
  percent: { minWidth: 40, textAlign: 'right' },
});
