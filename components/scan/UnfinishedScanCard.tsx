import { router, useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { SPACING } from '@/context/theme';
import { useScanSession } from '@/hooks/useScanSession';
import { formatCount } from '@/lib/text/format';

import { describeDiscard } from './describeDiscard';
import { ScanPageImage } from './ScanPageImage';

/** Offers the scan that was open when the app last stopped. */
export function UnfinishedScanCard(): ReactNode {
  const { session, discardSession } = useScanSession();
  const [isConfirming, setIsConfirming] = useState(false);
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
          onPress={() => setIsConfirming(true)}
        />
        <Button label="Resume" onPress={() => router.navigate('/scan-review')} />
      </ButtonRow>
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title="Discard this scan?"
        message={describeDiscard(pages.length)}
        confirmLabel="Discard"
        onClose={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          discardSession();
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md, marginTop: SPACING.sm } });
