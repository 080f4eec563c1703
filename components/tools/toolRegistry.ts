import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/context/theme';
import type { ToolId } from '@/hooks/useDocumentNavigation';
import type { Document } from '@/lib/model/document';

export interface ToolHeading {
  title: string;
  icon: IconName;
  tone: Tone;
}

export interface Tool {
  id: ToolId;
  heading: ToolHeading;
  description: string;
  isEncryptedOnly?: boolean;
}

/** In display order. */
export const TOOLS: Record<ToolId, Tool> = {
  ocr: {
    id: 'ocr',
    heading: { title: 'OCR', icon: 'text-recognition', tone: 'teal' },
    description: 'Make text searchable',
  },
  sign: {
    id: 'sign',
    heading: { title: 'Sign', icon: 'draw-pen', tone: 'violet' },
    description: 'Add your signature',
  },
  protect: {
    id: 'protect',
    heading: { title: 'Protect', icon: 'lock-outline', tone: 'amber' },
    description: 'Lock with a password',
  },
  redact: {
    id: 'redact',
    heading: { title: 'Redact', icon: 'marker', tone: 'rose' },
    description: 'Remove private details',
  },
  watermark: {
    id: 'watermark',
    heading: { title: 'Watermark', icon: 'watermark', tone: 'sky' },
    description: 'Stamp every page',
  },
  export: {
    id: 'export',
    heading: { title: 'Export', icon: 'export-variant', tone: 'blue' },
    description: 'PDF, PNG or JPG',
  },
  pages: {
    id: 'pages',
    heading: { title: 'Pages', icon: 'file-multiple-outline', tone: 'indigo' },
    description: 'Reorder, rotate, merge',
  },
  compress: {
    id: 'compress',
    heading: { title: 'Compress', icon: 'arrow-collapse', tone: 'green' },
    description: 'Fit an upload limit',
  },
  'remove-password': {
    id: 'remove-password',
    heading: { title: 'Remove password', icon: 'lock-open-variant-outline', tone: 'amber' },
    description: 'Make an unlocked copy',
    isEncryptedOnly: true,
  },
};

export function listTools(document: Document): Tool[] {
  return Object.values(TOOLS).filter((tool) => !tool.isEncryptedOnly || document.isEncrypted);
}
