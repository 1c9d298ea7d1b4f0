import Ionicons from '@expo/vector-icons/Ionicons';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Color, Size } from '../theme';

export function Icon({ name, color = 'text', size = Size.icon }) {
  return <Ionicons aria-hidden name={name} color={Color[color]} size={size} />;
}

export function Spinner({ color = 'accent', ...props }) {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={Color[color]} {...props} />;
}
