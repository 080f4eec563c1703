/** Converts `#RRGGBB` to components in 0-1. */
export function parseColor(color: string): [red: number, green: number, blue: number] {
  const value = parseInt(color.slice(1), 16);
  return [(value >> 16) / 255, ((value >> 8) & 0xff) / 255, (value & 0xff) / 255];
}
