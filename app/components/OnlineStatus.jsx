import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../helpers/format';
import { useIsConnected, useIsLive } from '../hooks/useAppStore';
import { Color, Gap, MAX_FONT_SCALE, Radius } from '../theme';
import { layoutStyles, Row } from './Layout';
import { Text } from './Text';

export function OnlineStatus({ device, detail }) {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const isLive = useIsLive(device);
  const status = joinDetails(t(isLive ? 'device.online' : 'device.offline'), detail);
  return (
    <Row gap={Gap.small}>
      <View style={[styles.ring, isLive && styles.dot]} />
      <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} style={layoutStyles.shrink}>
        {isConnected ? status : t('device.unknown')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 10,
    height: 10,
    borderWidth: 2,
    borderRadius: Radius.round,
    borderColor: Color.secondaryText,
  },
  dot: { borderColor: Color.online, backgroundColor: Color.online },
});
