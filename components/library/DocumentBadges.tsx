import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { SPACING } from '@/context/theme';
import type { Document } from '@/lib/model/document';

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
  return (
    <Row gap={SPACING.xs} style={styles.badges}>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ badges: { flexWrap: 'wrap', paddingTop: 2 } });
