import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SliderRow } from '@/components/ui/SliderRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import {
  type ExportFormat,
  filterByPageRange,
  isShareable,
} from '@/lib/features/export/exportRequest';
import type { Annotation } from '@/lib/model/annotation';
import type { Document } from '@/lib/model/document';
import { MAX_JPG_QUALITY, MAX_TITLE_LENGTH, MIN_JPG_QUALITY } from '@/lib/model/limits';
import { MAX_SHARED_FILE_COUNT } from '@/lib/services/exportLimits';

import { describeAnnotations } from './describeExport';
import { PageRangeFields } from './PageRangeFields';
import type { ExportForm } from './useExportForm';

const FORMAT_OPTIONS: { value: ExportFormat; label: string }[] = [
  { value: 'pdf', label: 'PDF' },
  { value: 'png', label: 'PNG' },
  { value: 'jpg', label: 'JPG' },
];

interface ExportOptionsProps {
  document: Document;
  annotations: Annotation[];
  form: ExportForm;
}

export function ExportOptions({ document, annotations, form }: ExportOptionsProps): ReactElement {
  const { fields, request, getError, updateFields } = form;
  const isPdf = fields.format === 'pdf';
  const annotationsInRange = request ? filterByPageRange(annotations, request) : annotations;
  const includesNotes =
    fields.includesAnnotations && annotationsInRange.some(({ type }) => type === 'note');

  return (
    <>
      <SegmentedControl
        label="Format"
        isLabelVisible
        options={FORMAT_OPTIONS}
        value={fields.format}
        onChange={(format) => updateFields({ format })}
      />
      {document.isEncrypted && (
        <Notice kind={isPdf ? 'info' : 'warning'}>
          {isPdf
            ? 'The PDF keeps its password.'
            : 'Images are unprotected. Anyone who gets them can see them without the password.'}
        </Notice>
      )}
      {document.pageCount > 1 && <PageRangeFields form={form} pageCount={document.pageCount} />}
      {request && !isShareable(request) && (
        <Notice>
          {`You can share up to ${MAX_SHARED_FILE_COUNT} images at once. Choose a shorter range, or save them to your device.`}
        </Notice>
      )}
      {fields.format === 'jpg' && (
        <SliderRow
          label="Quality"
          value={fields.jpgQuality}
          minimum={MIN_JPG_QUALITY}
          maximum={MAX_JPG_QUALITY}
          onChange={(jpgQuality) => updateFields({ jpgQuality })}
        />
      )}
      {annotations.length > 0 && (
        <SwitchRow
          label="Include annotations"
          description={describeAnnotations(annotationsInRange)}
          value={fields.includesAnnotations}
          onChange={(includesAnnotations) => updateFields({ includesAnnotations })}
        />
      )}
      {includesNotes && !isPdf && (
        <Notice>Images show each note as an icon. Choose PDF to include its text.</Notice>
      )}
      {includesNotes && isPdf && document.isRedacted && (
        <Notice kind="warning">Check your notes first: one may quote what you redacted.</Notice>
      )}
      <TextField
        label="File name"
        value={fields.fileName}
        onChangeText={(fileName) => updateFields({ fileName })}
        error={getError('fileName')}
        maxLength={MAX_TITLE_LENGTH}
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}
