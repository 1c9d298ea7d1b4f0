import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPercent } from '../../helpers/format';
import { useAppStore, useIsLive } from '../../hooks/useAppStore';
import { useSendCommand } from '../../hooks/useSendCommand';
import { selectLatestCommand } from '../../stores/commandActions';
import { Gap } from '../../theme';
import { Button } from '../Button';
import { Spinner } from '../Icon';
import { Card, Row } from '../Layout';
import { PositionSlider } from '../PositionSlider';
import { Text } from '../Text';
import { ActuatorDrawing } from './ActuatorDrawing';
import { LatestCommand } from './CommandStatus';

const BUTTONS = [
  { kind: 'retract', icon: 'arrow-back', variant: 'secondary' },
  { kind: 'stop', icon: 'stop', variant: 'danger' },
  { kind: 'extend', icon: 'arrow-forward', variant: 'primary' },
];

export function MotorControls({ device }) {
  const { t } = useTranslation();
  const isLive = useIsLive(device);
  const sendCommand = useSendCommand(device.id);
  const outgoingCommand = useAppStore((state) => state.outgoingCommands[device.id]);
  const latestCommand = useAppStore((state) => selectLatestCommand(state, device.id));
  const [dragPct, setDragPct] = useState(null);
  const [cancelledDragCount, setCancelledDragCount] = useState(0);

  const pendingKind = latestCommand?.status === 'sent' ? outgoingCommand?.kind : undefined;
  const isWaiting = (kind) => Boolean(pendingKind) && kind !== pendingKind && kind !== 'stop';
  const targetPct = dragPct ?? outgoingCommand?.targetPct ?? device.targetPct;
  const sliderPct = Math.round(targetPct ?? device.positionPct);
  const isSliderDisabled = !isLive || Boolean(pendingKind);

  // Disabled during a drag, Android's slider reports no release and ignores `value` until remounted.
  if (isSliderDisabled && dragPct !== null) {
    setDragPct(null);
    setCancelledDragCount(cancelledDragCount + 1);
  }

  function commitPosition(positionPct) {
    sendCommand('position', positionPct);
    setDragPct(null);
  }

  return (
    <Card>
      <ActuatorDrawing device={device} targetPct={targetPct} />
      <Row>
        <Text variant="caption">{t('control.moveTo')}</Text>
        <PositionSlider
          key={cancelledDragCount}
          label={t('control.moveTo')}
          value={sliderPct}
          disabled={isSliderDisabled}
          onChange={setDragPct}
          onCommit={commitPosition}
        />
        <View style={styles.sliderValue}>
          {pendingKind === 'position' ? (
            <Spinner />
          ) : (
            <Text isBold color={isLive ? 'text' : 'secondaryText'}>
              {formatPercent(sliderPct)}
            </Text>
          )}
        </View>
      </Row>
      <Row gap={Gap.small} align="stretch">
        {BUTTONS.map(({ kind, ...props }) => (
          <Button
            key={kind}
            {...props}
            shape="tile"
            label={t(`actions.${kind}`)}
            isBusy={kind === pendingKind}
            isRepeatable={kind === 'stop'}
            disabled={!isLive || isWaiting(kind)}
            onPress={() => sendCommand(kind)}
          />
        ))}
      </Row>
      {latestCommand && <LatestCommand command={latestCommand} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  sliderValue: { minWidth: 42, alignItems: 'flex-end' },
});
