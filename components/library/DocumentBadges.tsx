import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { SPACING } from '@/context/theme';
import type { Document } from '@/lib/model/document';

/** More badges than this drop their icons, so that two fit on a line of a small phone. */
const MAX_ICON_COUNT = 2;

const BADGES = [
  { flag: 'isSearchable', label: 'Searchable', icon: 'text-search', tone: 'teal' },
  { flag: 'isSigned', label: 'Signed', icon: 'draw-pen', tone: 'violet' },
  { flag: 'isEncrypted', label: 'Encrypted', icon: 'lock-outline', tone: 'amber' },
  { flag: 'isRedacted', label: 'Redacted', icon: 'marker', tone: 'rose' },
  { flag: 'isWatermarked', label: 'Watermarked', icon: 'watermark', tone: 'sky' },
] as const;

export function listBadges(document: Document): BadgeProps[] {
  return BADGES.filter(({ flag }) => document[flag]);
}

export function DocumentBadges({ document }: { document: Document }): ReactNode {
  const badges = listBadges(document);
  if (badges.length === 0) return null;
  const hasIcons = badges.length <= MAX_ICON_COUNT;
  return (
    <Row gap={SPACING.xs} style={styles.badges}>
      {badges.map(({ label, tone, icon }) => (
        <Badge key={label} label={label} tone={tone} icon={hasIcons ? icon : undefined} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ badges: { flexWrap: 'wrap', paddingTop: 2 } });
