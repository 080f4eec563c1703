import { useMemo, useState } from 'react';

import { useSettings } from '@/hooks/useSettings';
import {
  createDefaultRequest,
  createExportRequestSchema,
  type ExportRequest,
} from '@/lib/features/export/exportRequest';
import type { Document } from '@/lib/model/document';

interface ExportFields extends Omit<ExportRequest, 'pageFrom' | 'pageTo'> {
  isRange: boolean;
  pageFromText: string;
  pageToText: string;
}

export interface ExportForm {
  fields: ExportFields;
  /** Null while a field has an error. */
  request: ExportRequest | null;
  getError(name: keyof ExportRequest): string | undefined;
  updateFields(changes: Partial<ExportFields>): void;
}

export function useExportForm(document: Document): ExportForm {
  const { pageCount } = document;
  const { settings } = useSettings();
  const schema = useMemo(() => createExportRequestSchema(pageCount), [pageCount]);
  const [fields, setFields] = useState<ExportFields>({
    ...createDefaultRequest(document),
    jpgQuality: settings.defaultJpgQuality,
    isRange: false,
    pageFromText: '1',
    pageToText: String(pageCount),
  });

  const { isRange, pageFromText, pageToText, ...options } = fields;
  const request = {
    ...options,
    pageFrom: isRange ? Number(pageFromText) : 1,
    pageTo: isRange ? Number(pageToText) : pageCount,
  };
  const { error } = schema.safeParse(request);

  return {
    fields,
    request: error ? null : request,
    getError: (name) => error?.issues.find(({ path }) => path[0] === name)?.message,
    updateFields: (changes) => setFields((current) => ({ ...current, ...changes })),
  };
}
