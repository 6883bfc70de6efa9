const WEIGHTS = [0.2126, 0.7152, 0.0722];

const linear = (value: number) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);

const luminance = (hex: string) =>
  WEIGHTS.reduce((sum, weight, channel) => sum + weight * linear(parseInt(hex.slice(1 + 2 * channel, 3 + 2 * channel), 16) / 255), 0);

/** WCAG's ratio between two colours written as `#RRGGBB`, from 1 to 21. */
export function contrast(one: string, other: string): number {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}
