import { formatCount } from '@/lib/text/format';

export function describeDiscard(pageCount: number): string {
  return `${formatCount(pageCount, 'page')} will be deleted. This can't be undone.`;
}
