import { computeTravelMs } from '@pushrod/domain/position';
import { useTranslation } from 'react-i18next';
import {
  formatDuration,
  formatPercent,
  formatTemperature,
  joinDetails,
} from '../../helpers/format';
import { useIsLive, useTempUnit } from '../../hooks/useAppStore';
import { useBreakpoints } from '../../hooks/useBreakpoints';
import { useLivePosition } from '../../hooks/useLivePosition';
import { Gap, MAX_FONT_SCALE } from '../../theme';
import { Icon } from '../Icon';
import { Card, Column, layoutStyles, Row } from '../Layout';
import { Text } from '../Text';

const ICON_SIZE = 16;

export function StatusTiles({ device }) {
  const { t } = useTranslation();
  const isLive = useIsLive(device);
  const freshness = t(isLive ? 'control.live' : 'control.lastKnown');
  return (
    <Row align="stretch">
      <PositionTile device={device} isLive={isLive} />
      <Tile
        icon="thermometer-outline"
        label={t('control.temperature')}
        value={formatTemperature(device.lastTempC, useTempUnit())}
        detail={device.lastTempC === null ? t('control.noReading') : freshness}
      />
    </Row>
  );
}

function PositionTile({ device, isLive }) {
  const { t } = useTranslation();
  const { motorState, targetPct, strokeTimeS } = device;
  const positionPct = useLivePosition(device);
  const { isCompact } = useBreakpoints();
  const remainingMs = computeTravelMs(positionPct, targetPct ?? positionPct, strokeTimeS);
  // With an uncertain position the unit first runs a whole stroke, so the time is unknown.
  const hasEstimate = remainingMs > 0 && !device.warnings.includes('position_uncertain');
  const motion = joinDetails(
    t(`device.motorStates.${motorState}`),
    hasEstimate &&
      !isCompact &&
      t('control.timeLeft', { duration: formatDuration(Math.ceil(remainingMs / 1000)) }),
  );
  return (
    <Tile
      icon="resize-outline"
      label={t('control.position')}
      value={device.lastSeen ? formatPercent(positionPct) : t('units.unknown')}
      detail={isLive ? motion : t(device.lastSeen ? 'control.lastKnown' : 'control.notReported')}
    />
  );
}

function Tile({ icon, label, value, detail }) {
  return (
    <Card role="group" aria-label={label} style={layoutStyles.fill}>
      <Column gap={2}>
        <Row gap={Gap.tiny}>
          <Icon name={icon} color="accent" size={ICON_SIZE} />
          <Text
            variant="caption"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={layoutStyles.shrink}
          >
            {label}
          </Text>
        </Row>
        <Text
          variant={useBreakpoints().isCompact ? 'heading' : 'title'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {value}
        </Text>
        {/* On one line, or the Stop button below would shift when a move starts. */}
        <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} numberOfLines={1}>
          {detail}
        </Text>
      </Column>
    </Card>
  );
}
