import { useWindowDimensions, type ViewStyle } from 'react-native';

/**
 * Returns the style of an item in a wrapping row that needs minimumWidth at the default text size.
 * Without an explicit basis, Yoga measures an item that has growing children as the full row.
 */
export function useWrappingStyle(minimumWidth: number): ViewStyle {
  const fontScale = Math.max(1, useWindowDimensions().fontScale);
  return { flexGrow: 1, flexShrink: 1, flexBasis: minimumWidth * fontScale };
}
