import { Dimensions, useWindowDimensions } from 'react-native';
import { Breakpoint } from '../theme';

export function useBreakpoints() {
  const { width } = useWindowDimensions();
  // Of the screen, since a tablet's keyboard can shrink the window to the height of a phone.
  const screenSize = Dimensions.get('screen');
  const isPhone = Math.min(screenSize.width, screenSize.height) < Breakpoint.tablet;
  return {
    isNarrow: width < Breakpoint.compact,
    isCompact: width < Breakpoint.regular,
    isLandscapePhone: isPhone && width >= Breakpoint.tablet,
    hasTwoPanes: !isPhone && width >= Breakpoint.twoPanes,
    hasTwoColumns: width >= (isPhone ? Breakpoint.tablet : Breakpoint.twoColumns),
  };
}
