import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/context/theme';

import { Row } from './Row';

/** Gives each child an equal share of the width. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap={SPACING.sm}>
      {Children.map(children, (child) => (child ? <View style={styles.cell}>{child}</View> : null))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 } });
