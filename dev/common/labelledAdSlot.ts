import type { AdSlot } from '@/lib/services/adSlot';

/** Offers a labelled box, or no ad while `isOnline` returns false. */
export function createLabelledAdSlot(isOnline: () => boolean): AdSlot {
  return {
    async show(consent) {
      if (!isOnline()) return null;
      return { label: consent === 'personalised' ? 'Test ad (personalised)' : 'Test ad' };
    },
    hide: () => undefined,
  };
}
