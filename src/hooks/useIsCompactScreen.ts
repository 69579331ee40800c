import { useWindowDimensions } from 'react-native';

import { sizes } from '../config/theme';

export function useIsCompactScreen(): boolean {
  return useWindowDimensions().height < sizes.compactScreenHeight;
}
