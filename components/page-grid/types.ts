import type { ReactNode } from 'react';

import type { Rotation } from '@/lib/model/geometry';

export interface GridPage {
  id: string;
  rotation: Rotation;
}

export interface BoxSize {
  widthDp: number;
  heightDp: number;
}

/** What a screen decides about one page's card. */
export interface PageCardContent {
  /** Draws the page before its `rotation`, fitted into `box`. */
  renderImage(box: BoxSize): ReactNode;
  /** Shown below the page, beside its buttons. */
  status?: ReactNode;
  /** Shown over the top of the page. */
  banner?: ReactNode;
  /** Read by TalkBack after the page's number. */
  description?: string;
  /** When defined, the page is a checkbox. */
  isSelected?: boolean;
  onPress(): void;
  onRotate(): void;
  onDelete(): void;
}

export interface PageGridHandle {
  scrollToPage(index: number): void;
}
