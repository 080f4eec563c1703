import type { ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import type { PageQuality } from '@/hooks/usePageQualities';
import { useTheme } from '@/hooks/useTheme';

import { findQualityProblem } from './describeQuality';

/** Below this window width, at a font scale of 1, the label fits only without its icon. */
const MIN_WIDTH_FOR_ICON_DP = 380;

interface QualityProps {
  quality: PageQuality | undefined;
}

export function QualityBadge({ quality }: QualityProps): ReactNode {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  if (quality === 'unavailable') return null;
  if (!quality) {
    return <ActivityIndicator aria-label="Checking quality" color={colors.textSecondary} />;
  }
  const { icon, ...badge } =
    quality.quality === 'good'
      ? ({ label: 'Good', tone: 'teal', icon: 'check-circle-outline' } as const)
      : ({ label: 'Low', tone: 'amber', icon: 'alert-outline' } as const);
  return <Badge {...badge} icon={width / fontScale >= MIN_WIDTH_FOR_ICON_DP ? icon : undefined} />;
}

/** Lies over a low-quality page, whose menu replaces it. */
export function QualityProblemBadge({ quality }: QualityProps): ReactNode {
  const problem = findQualityProblem(quality);
  return problem && <Badge label={`${problem.label} · Replace`} tone="amber" />;
}
