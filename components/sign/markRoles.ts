import type { IconName } from '@/components/ui/Icon';
import type { MarkRole } from '@/lib/features/sign/layOutMark';

/** The roles whose mark the user draws, types or picks. */
export type HandwrittenRole = 'signature' | 'initials';

export const MARK_ROLES: Record<MarkRole, { label: string; icon: IconName }> = {
  signature: { label: 'Signature', icon: 'draw' },
  initials: { label: 'Initials', icon: 'signature-freehand' },
  date: { label: 'Date', icon: 'calendar-outline' },
  text: { label: 'Text', icon: 'format-text' },
  tick: { label: 'Tick', icon: 'check' },
};
