import { Dimensions, useWindowDimensions } from 'react-native';
import { Breakpoint } from '../theme';

export function useBreakpoints() {
  const { width } = useWindowDimensions();
  // Of the screen, since a tablet's keyboard can shrink the window to the height of a phone.
  const screenSize = Dimensions.get('screen');
  const isPhone = Math.min(screenSize.width, screenSize.height) < Breakpoint.tablet;
  const isLandscapePhone = isPhone && width >= Breakpoint.tablet;
  return {
    isNarrow: width < Breakpoint.compact,
    isCompact: width < Breakpoint.regular || isLandscapePhone,
    isLandscapePhone,
    hasTwoPanes: !isPhone && width >= Breakpoint.twoPanes,
    hasTwoColumns: width >= Breakpoint.twoColumns || isLandscapePhone,
  };
}
