import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { Row } from '@/components/ui/Row';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { SPACING } from '@/context/theme';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useScanSession } from '@/hooks/useScanSession';
import { formatCount } from '@/lib/text/format';

import { describeDiscard } from './describeDiscard';
import { ScanPageImage } from './ScanPageImage';

/** Offers the scan that was open when the app last stopped. */
export function UnfinishedScanCard(): ReactNode {
  const { session, discardSession } = useScanSession();
  const guard = useDiscardConfirmation(true, discardSession);
  const isFocused = useIsFocused();
  const firstPage = session?.pages[0];
  if (!firstPage || !isFocused) return null;
  const { pages, title } = session;

  return (
    <Card style={styles.card}>
      <Row>
        <ScanPageImage page={firstPage} box={{ widthDp: 44, heightDp: 56 }} />
        <TitleBlock
          title="Unfinished scan"
          subtitle={[formatCount(pages.length, 'page'), title].filter(Boolean).join(' · ')}
          numberOfLines={1}
        />
      </Row>
      <ButtonRow>
        <Button
          label="Discard"
          accessibilityLabel="Discard unfinished scan"
          variant="secondary"
          onPress={guard.requestDiscard}
        />
        <Button label="Resume" onPress={() => router.navigate('/scan-review')} />
      </ButtonRow>
      <DiscardSheet
        guard={guard}
        title="Discard this scan?"
        message={describeDiscard(pages.length)}
        cancelLabel="Cancel"
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md, marginTop: SPACING.sm } });
