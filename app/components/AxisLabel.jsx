import { Text } from 'react-native-svg';
import { Color, FontFamily, FontSize } from '../theme';

export function AxisLabel({ text, ...props }) {
  return (
    <Text
      textAnchor="middle"
      fill={Color.secondaryText}
      fontFamily={FontFamily.regular}
      fontSize={FontSize.axis}
      {...props}
    >
      {String(text)}
    </Text>
  );
}
