function calculateLuminance(color: string): number {
  const getLinearChannel = (offset: number): number => {
    const value = Number.parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

/** Returns the WCAG contrast ratio of two `#RRGGBB` colours, from 1 to 21. */
export function calculateContrastRatio(first: string, second: string): number {
  const ratio = (calculateLuminance(first) + 0.05) / (calculateLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}
