import { useStore } from 'zustand';

import { getScanStore, type ScanState } from '@/stores/scanSession';

import { useServices } from './useServices';

export function useScanSession(): ScanState {
  return useStore(getScanStore(useServices()));
}
