import { fontFamilies } from './theme';

export const fontAssets: Record<string, number> = {
  [fontFamilies.regular]: require('../assets/fonts/PlusJakartaSans-Regular.ttf'),
  [fontFamilies.medium]: require('../assets/fonts/PlusJakartaSans-Medium.ttf'),
  [fontFamilies.semiBold]: require('../assets/fonts/PlusJakartaSans-SemiBold.ttf'),
  [fontFamilies.bold]: require('../assets/fonts/PlusJakartaSans-Bold.ttf'),
  [fontFamilies.extraBold]: require('../assets/fonts/PlusJakartaSans-ExtraBold.ttf'),
};
