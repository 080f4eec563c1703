import type { AdConsent } from '@/lib/model/settings';

export interface AdBanner {
  label: string;
}

export interface AdSlot {
  /** Resolves with null when there is no ad to show. It never rejects. */
  show(consent: AdConsent): Promise<AdBanner | null>;
  hide(): void;
}
