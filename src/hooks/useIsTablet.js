import { useWindowDimensions } from 'react-native';
import { useTheme } from '../theme';

export function useIsTablet() {
  return useWindowDimensions().width >= useTheme().size.tablet;
}
