import { useWindowDimensions } from 'react-native';
import { Breakpoint } from '../theme';

export function useBreakpoints() {
  const { width } = useWindowDimensions();
  return {
    isCompact: width < Breakpoint.regular,
    hasTwoPanes: width >= Breakpoint.twoPanes,
    hasTwoColumns: width >= Breakpoint.twoColumns,
  };
}
