/** `EI` can occur in image data too. The operator is followed by text, the data by any bytes. */
const END_OPERATOR_PATTERN = /EI(?=\s(?:[\s -~]{10}|[\s -~]*$|[\s -~]*[(%])|$)/g;

const COMPONENT_COUNT_BY_COLOR_SPACE: Record<string, number> = {
  '/RGB': 3,
  '/DeviceRGB': 3,
  '/CMYK': 4,
  '/DeviceCMYK': 4,
};

/** Returns the token after a key of an inline image's dictionary, which may be abbreviated. */
export function getInlineImageValue(tokens: string[], ...keys: string[]): string | undefined {
  const keyIndex = tokens.findIndex((token) => keys.includes(token));
  return keyIndex === -1 ? undefined : tokens[keyIndex + 1];
}

/** Returns the position after the `EI` of the image whose data starts at `dataPosition`. */
export function findInlineImageEnd(
  content: string,
  dataPosition: number,
  tokens: string[],
): number {
  END_OPERATOR_PATTERN.lastIndex = findEarliestDataEnd(content, dataPosition, tokens);
  return END_OPERATOR_PATTERN.test(content) ? END_OPERATOR_PATTERN.lastIndex : content.length;
}

function findEarliestDataEnd(content: string, dataPosition: number, tokens: string[]): number {
  if (tokens.includes('/A85') || tokens.includes('/ASCII85Decode')) {
    return Math.max(dataPosition, content.indexOf('~', dataPosition));
  }
  if (getInlineImageValue(tokens, '/F', '/Filter')) return dataPosition;

  const width = Number(getInlineImageValue(tokens, '/W', '/Width'));
  const height = Number(getInlineImageValue(tokens, '/H', '/Height'));
  const bitsPerComponent = Number(getInlineImageValue(tokens, '/BPC', '/BitsPerComponent') ?? 1);
  const colorSpace = getInlineImageValue(tokens, '/CS', '/ColorSpace') ?? '';
  const bitsPerPixel = bitsPerComponent * (COMPONENT_COUNT_BY_COLOR_SPACE[colorSpace] ?? 1);
  const sizeBytes = Math.ceil((width * bitsPerPixel) / 8) * height;
  return dataPosition + (sizeBytes > 0 ? sizeBytes : 0);
}
