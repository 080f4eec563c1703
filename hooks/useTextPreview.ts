import { useCallback } from 'react';

import { renderTextPreview, type StyledText, type TextPreview } from '@/lib/graphics/textImage';

import { useServices } from './useServices';
import { type TransientResult, useTransientResult } from './useTransientResult';

/** The value is null when none of the characters is visible. */
export function useTextPreview(styledText: StyledText): TransientResult<TextPreview | null> {
  const { graphics } = useServices();
  const { text, fontFamily, color } = styledText;
  return useTransientResult(
    useCallback(
      () => renderTextPreview(graphics, { text, fontFamily, color }),
      [graphics, text, fontFamily, color],
    ),
  );
}
