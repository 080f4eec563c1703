import { createStore, type StoreApi } from 'zustand';

import {
  avoidOverlap,
  getInitialRect,
  getReplacementRect,
  type MarkRole,
} from '@/lib/features/sign/layOutMark';
import {
  isPlacedOnPage,
  type SignatureMark,
  type SignaturePlacement,
} from '@/lib/features/sign/signatureMark';
import { centerRect, type PagePoint, type PageRect, type PageSize } from '@/lib/model/geometry';

export interface EditablePlacement extends SignaturePlacement {
  id: number;
  role: MarkRole;
  /** True for a signature until the user positions it. Until then it follows the page picker. */
  isFloating: boolean;
}

interface SignState {
  pageIndex: number;
  placements: EditablePlacement[];
  selectedId: number | null;
  /** The latest mark of each role. It stays when its placements are deleted. */
  reusableMarks: Partial<Record<MarkRole, SignatureMark>>;
  /** Adds the mark to the current page, and selects it. */
  addMark(role: MarkRole, mark: SignatureMark, center?: PagePoint): Promise<void>;
  /** Replaces `previousMark` in each of its placements. */
  replaceMark(previousMark: SignatureMark, mark: SignatureMark): void;
  selectPlacement(id: number): void;
  movePlacement(id: number, rect: PageRect): void;
  toggleAllPages(id: number): void;
  deletePlacement(id: number): void;
  showPage(pageIndex: number): void;
  /** Puts a floating signature at `point`, or else clears the selection. */
  tapPage(point: PagePoint): void;
}

export type SignStore = StoreApi<SignState>;

const SIGNATURE_CENTER: PagePoint = { x: 0.5, y: 0.75 };
const INITIALS_CENTER: PagePoint = { x: 0.92, y: 0.9 };

/** Each Sign screen owns one store, so the marks are released with the screen. */
export function createSignStore(loadPageSize: (pageIndex: number) => Promise<PageSize>): SignStore {
  let lastId = 0;

  return createStore<SignState>()((set, get) => {
    function updatePlacement(id: number, changes: Partial<EditablePlacement>): void {
      const placements = get().placements.map((placement) =>
        placement.id === id ? { ...placement, ...changes } : placement,
      );
      set({ placements });
    }

    function findFloatingPlacement(): EditablePlacement | undefined {
      const { placements, selectedId } = get();
      return placements.find(({ id, isFloating }) => isFloating && id === selectedId);
    }

    return {
      pageIndex: 0,
      placements: [],
      selectedId: null,
      reusableMarks: {},

      async addMark(role, mark, center = role === 'initials' ? INITIALS_CENTER : SIGNATURE_CENTER) {
        const { pageIndex } = get();
        const pageSize = await loadPageSize(pageIndex);
        const { placements, reusableMarks } = get();
        const occupiedRects = placements
          .filter((placement) => isPlacedOnPage(placement, pageIndex))
          .map(({ rect }) => rect);
        const rect = avoidOverlap(getInitialRect(role, mark, pageSize, center), occupiedRects);
        const id = ++lastId;
        const isFloating = role === 'signature';
        const placement = { id, role, mark, pageIndex, rect, isOnAllPages: false, isFloating };
        set({
          placements: [...placements, placement],
          selectedId: id,
          reusableMarks: { ...reusableMarks, [role]: mark },
        });
      },

      replaceMark(previousMark, mark) {
        for (const placement of get().placements) {
          if (placement.mark !== previousMark) continue;
          const rect = getReplacementRect(previousMark, mark, placement.rect);
          updatePlacement(placement.id, { mark, rect });
          set({ reusableMarks: { ...get().reusableMarks, [placement.role]: mark } });
        }
      },

      selectPlacement(id) {
        updatePlacement(id, { isFloating: false });
        set({ selectedId: id });
      },

      movePlacement(id, rect) {
        updatePlacement(id, { rect, isFloating: false });
      },

      toggleAllPages(id) {
        const { pageIndex, placements } = get();
        const isOnAllPages = !placements.find((placement) => placement.id === id)?.isOnAllPages;
        updatePlacement(id, { isOnAllPages, pageIndex, isFloating: false });
      },

      deletePlacement(id) {
        const placements = get().placements.filter((placement) => placement.id !== id);
        set({ placements, selectedId: null });
      },

      showPage(pageIndex) {
        if (pageIndex === get().pageIndex) return;
        const floatingPlacement = findFloatingPlacement();
        if (floatingPlacement) updatePlacement(floatingPlacement.id, { pageIndex });
        set({ pageIndex, selectedId: floatingPlacement?.id ?? null });
      },

      tapPage(point) {
        const floatingPlacement = findFloatingPlacement();
        if (!floatingPlacement) return set({ selectedId: null });
        get().movePlacement(floatingPlacement.id, centerRect(floatingPlacement.rect, point));
      },
    };
  });
}
