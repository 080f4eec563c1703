import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { PageDrag } from '@/components/page-surface/types';
import { type MarkType, snapMark } from '@/lib/features/annotations/snapMark';

import { Mark } from './Mark';
import { usePageTextQuery } from './usePageTextQuery';

interface DraftMarkProps {
  type: MarkType;
  color: string;
  drag: PageDrag;
}

/** The mark that releasing the finger would add. */
export function DraftMark({ type, color, drag }: DraftMarkProps): ReactNode {
  const { data } = useQuery(usePageTextQuery()(drag.pageIndex));
  if (!data) return null;
  const { lines, pageSize } = data;
  return (
    <Mark geometry={snapMark(type, lines, drag, pageSize)} color={color} pageSize={pageSize} />
  );
}
