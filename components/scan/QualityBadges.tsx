import type { ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import type { PageQuality } from '@/hooks/usePageQualities';
import { useTheme } from '@/hooks/useTheme';

import { findQualityProblem } from './describeQuality';

/** Below this window width, at a font scale of 1, a card has room only for the short badges. */
const MIN_FULL_BADGE_WIDTH_DP = 380;

function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_FULL_BADGE_WIDTH_DP;
}

interface QualityProps {
  quality: PageQuality | undefined;
}

export function QualityBadge({ quality }: QualityProps): ReactNode {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  if (quality === 'unavailable') return null;
  if (!quality) {
    return <ActivityIndicator accessibilityLabel="Checking quality" color={colors.textSecondary} />;
  }
  const { icon, ...badge } =
    quality.quality === 'good'
      ? ({ label: 'Good', tone: 'teal', icon: 'check-circle-outline' } as const)
      : ({ label: 'Low', tone: 'amber', icon: 'alert-outline' } as const);
  return <Badge {...badge} icon={isCompact ? undefined : icon} />;
}

/** Lies over a low-quality page, whose menu replaces it. */
export function QualityProblemBadge({ quality }: QualityProps): ReactNode {
  const isCompact = useIsCompact();
  const problem = findQualityProblem(quality);
  if (!problem) return null;
  if (isCompact) return <Badge label={problem.label} icon="camera-retake-outline" tone="amber" />;
  return <Badge label={`${problem.label} · Replace`} tone="amber" />;
}
