import type { PDFName } from 'pdf-lib';

import type { JobControl } from '@/lib/model/job';
import { visitOperations } from '@/lib/pdf/content/visitOperations';
import { parseName } from '@/lib/pdf/syntax/parseObject';

export interface ResourceName {
  category: string;
  name: PDFName;
}

const CATEGORY_BY_OPERATOR = new Map([
  ['Do', 'XObject'],
  ['Tf', 'Font'],
  ['gs', 'ExtGState'],
  ['sh', 'Shading'],
  ['scn', 'Pattern'],
  ['SCN', 'Pattern'],
  ['BDC', 'Properties'],
  ['DP', 'Properties'],
]);

/** The subdictionaries of Resources that can hold text or pictures. Colour spaces cannot. */
export const RESOURCE_CATEGORIES = [...new Set(CATEGORY_BY_OPERATOR.values())];

/** Returns each resource that `content` names, once. */
export async function readResourceNames(
  content: string,
  control: JobControl,
): Promise<ResourceName[]> {
  const nameByKey = new Map<string, ResourceName>();
  await visitOperations(content, control, (operator, operands) => {
    const category = CATEGORY_BY_OPERATOR.get(operator);
    if (!category) return;
    const token = operands.at(operator === 'Tf' ? -2 : -1);
    if (!token?.startsWith('/') || nameByKey.has(category + token)) return;
    nameByKey.set(category + token, { category, name: parseName(token) });
  });
  return [...nameByKey.values()];
}
