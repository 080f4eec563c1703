import type { PageQuality } from '@/hooks/usePageQualities';
import type { LowQualityReason } from '@/lib/ocr/imageQuality';

interface QualityProblem {
  label: string;
  advice: string;
}

const PROBLEM_BY_REASON: Record<LowQualityReason, QualityProblem> = {
  blurred: { label: 'Blurry', advice: 'Hold the phone still and scan it again.' },
  faint: { label: 'Too faint', advice: 'Scan it again in better light.' },
  small: { label: 'Too small', advice: 'Move closer, or choose a larger photo.' },
  blank: { label: 'No text', advice: 'No print was found on this page.' },
};

export function findQualityProblem(quality: PageQuality | undefined): QualityProblem | null {
  return typeof quality === 'object' && quality.reason ? PROBLEM_BY_REASON[quality.reason] : null;
}

export function describeQuality(quality: PageQuality | undefined): string | undefined {
  if (typeof quality !== 'object') return undefined;
  const problem = findQualityProblem(quality);
  return problem ? `Low quality. ${problem.label}. ${problem.advice}` : 'Good quality';
}
