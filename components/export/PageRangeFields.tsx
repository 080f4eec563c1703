import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { SPACING } from '@/context/theme';

import type { ExportForm } from './useExportForm';

interface PageRangeFieldsProps {
  form: ExportForm;
  pageCount: number;
}

export function PageRangeFields({ form, pageCount }: PageRangeFieldsProps): ReactElement {
  const { fields, getError, updateFields } = form;
  return (
    <View style={styles.container}>
      <SegmentedControl
        label="Pages"
        isLabelVisible
        options={[
          { value: false, label: `All ${pageCount}` },
          { value: true, label: 'Range' },
        ]}
        value={fields.isRange}
        onChange={(isRange) => updateFields({ isRange })}
      />
      {fields.isRange && (
        <Row gap={SPACING.sm} style={styles.row}>
          <PageNumberField
            label="From page"
            prefix="From"
            value={fields.pageFromText}
            error={getError('pageFrom')}
            onChangeText={(pageFromText) => updateFields({ pageFromText })}
          />
          <PageNumberField
            label="To page"
            prefix="To"
            value={fields.pageToText}
            error={getError('pageTo')}
            onChangeText={(pageToText) => updateFields({ pageToText })}
          />
        </Row>
      )}
    </View>
  );
}

function PageNumberField(props: TextFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <TextField {...props} isLabelHidden keyboardType="number-pad" selectTextOnFocus />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { alignItems: 'flex-start' },
  field: { flex: 1 },
});
