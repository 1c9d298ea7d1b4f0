import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Color, Gap, Radius } from '../theme';
import { Icon } from './Icon';
import { Fill, Row } from './Layout';
import { Text } from './Text';

const TONES = {
  info: { icon: 'information-circle-outline', color: 'cold', background: 'card' },
  success: { icon: 'checkmark-circle-outline', color: 'online', background: 'control' },
  warning: { icon: 'warning-outline', color: 'accent', background: 'accentSurface' },
  error: { icon: 'alert-circle-outline', color: 'error', background: 'errorSurface' },
};

export function Notice({
  tone = 'info',
  icon = TONES[tone].icon,
  title,
  message,
  style,
  ...props
}) {
  const { color, background } = TONES[tone];
  useAnnouncement(props.role === 'alert' && title);
  return (
    <Row {...props} style={[styles.notice, { backgroundColor: Color[background] }, style]}>
      <Icon name={icon} color={color} />
      <Fill>
        {title && (
          <Text isBold color={color}>
            {title}
          </Text>
        )}
        {message && (
          <Text selectable variant="caption" color={tone === 'info' ? 'secondaryText' : 'text'}>
            {message}
          </Text>
        )}
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: Gap.large,
    paddingVertical: Gap.medium,
    borderRadius: Radius.control,
  },
});
