import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { EditableBox } from '@/components/page-surface/EditableBox';
import type { DisplayedPage } from '@/components/page-surface/types';
import { InlineImageView } from '@/components/ui/InlineImageView';
import { useTheme } from '@/hooks/useTheme';
import { fitMarkRect } from '@/lib/features/sign/layOutMark';
import { isPlacedOnPage } from '@/lib/features/sign/signatureMark';
import type { SignStore } from '@/stores/signStore';

import { MARK_ROLES } from './markRoles';

interface PlacementOverlayProps {
  store: SignStore;
  page: DisplayedPage;
}

export function PlacementOverlay({ store, page }: PlacementOverlayProps): ReactElement {
  const { colors } = useTheme();
  const { placements, selectedId, selectPlacement, movePlacement, deletePlacement } =
    useStore(store);

  return (
    <>
      {placements
        .filter((placement) => isPlacedOnPage(placement, page.pageIndex))
        .map(({ id, role, mark, rect }) => (
          <EditableBox
            key={id}
            page={page}
            rect={fitMarkRect(mark.preview, rect, page.size)}
            label={MARK_ROLES[role].label}
            color={colors.primary}
            isSelected={id === selectedId}
            hasFixedAspectRatio
            onSelect={() => selectPlacement(id)}
            onChange={(movedRect) => movePlacement(id, movedRect)}
            onDelete={() => deletePlacement(id)}
          >
            <InlineImageView image={mark.preview} />
          </EditableBox>
        ))}
    </>
  );
}
