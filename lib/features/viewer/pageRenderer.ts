import type { OpenDocument } from '@/lib/documents/openDocument';
import type { PageSize } from '@/lib/model/geometry';
import type { Services } from '@/lib/services/services';

import { type PageImage, type PageImageRequest, renderPageImage } from './renderPageImage';

export interface CacheLimits {
  maxImageCount: number;
  maxPixelCount: number;
}

/** About 35 pages of a 1080-pixel screen, or 300 thumbnails. */
const DEFAULT_CACHE_LIMITS: CacheLimits = { maxImageCount: 300, maxPixelCount: 60_000_000 };

const PRIORITY_ORDER = ['visible', 'detail', 'neighbour'] as const;
export type RenderPriority = (typeof PRIORITY_ORDER)[number];

export type RenderResult = PageImage | 'failed';

interface Subscription {
  key: string;
  request: PageImageRequest;
  priority: RenderPriority;
  listener: (result: RenderResult) => void;
  isPending: boolean;
}

/**
 * Renders the pages that views subscribe to, into a least-recently-used cache of files. It hands
 * the engine one page at a time, so a page that scrolls away before its turn costs nothing.
 */
export class PageRenderer {
  private readonly subscriptions = new Set<Subscription>();
  /** In order of use, the oldest first. */
  private readonly imageByKey = new Map<string, PageImage>();
  private readonly sizeListeners = new Set<(pageIndex: number) => void>();
  private readonly sizeByPageIndex = new Map<number, PageSize>();
  private isRendering = false;
  private fileCount = 0;

  constructor(
    private readonly services: Pick<Services, 'fileStore' | 'pdfEngine'>,
    private readonly source: OpenDocument,
    private readonly cacheLimits: CacheLimits = DEFAULT_CACHE_LIMITS,
  ) {}

  /** The sizes measured so far, in order of measurement. */
  get pageSizes(): ReadonlyMap<number, PageSize> {
    return this.sizeByPageIndex;
  }

  async loadPageSize(pageIndex: number): Promise<PageSize> {
    const knownSize = this.sizeByPageIndex.get(pageIndex);
    if (knownSize) return knownSize;
    const size = await this.services.pdfEngine.getPageSize(this.source.handle, pageIndex);
    this.sizeByPageIndex.set(pageIndex, size);
    this.sizeListeners.forEach((listener) => listener(pageIndex));
    return size;
  }

  /** Calls `listener` after each measurement. Returns the function that unsubscribes. */
  subscribeToPageSizes(listener: (pageIndex: number) => void): () => void {
    this.sizeListeners.add(listener);
    return () => this.sizeListeners.delete(listener);
  }

  /**
   * Calls `listener` once with the result. The image's file stays on disk at least until the
   * returned function is called, which also drops a render that has not started.
   */
  subscribeToImage(
    request: PageImageRequest,
    priority: RenderPriority,
    listener: (result: RenderResult) => void,
  ): () => void {
    const key = JSON.stringify([request.pageIndex, request.widthPx, request.region]);
    const subscription = { key, request, priority, listener, isPending: true };
    this.subscriptions.add(subscription);
    const cachedImage = this.imageByKey.get(key);
    if (cachedImage) this.publishResult(key, cachedImage);
    else if (!this.isRendering) void this.renderPendingImages();
    return () => this.subscriptions.delete(subscription);
  }

  private async renderPendingImages(): Promise<void> {
    this.isRendering = true;
    // The views of one commit subscribe in tree order. Wait for all, then choose by priority.
    await Promise.resolve();
    for (let next = this.findNextSubscription(); next; next = this.findNextSubscription()) {
      try {
        await this.renderSubscription(next);
      } catch {
        this.publishResult(next.key, 'failed');
      }
    }
    this.isRendering = false;
  }

  private findNextSubscription(): Subscription | undefined {
    const getRank = ({ priority }: Subscription): number => PRIORITY_ORDER.indexOf(priority);
    const pendingSubscriptions = [...this.subscriptions].filter(({ isPending }) => isPending);
    return pendingSubscriptions.sort((first, second) => getRank(first) - getRank(second))[0];
  }

  private async renderSubscription(subscription: Subscription): Promise<void> {
    const { key, request } = subscription;
    const pageSize = await this.loadPageSize(request.pageIndex);
    if (!this.subscriptions.has(subscription)) return;

    // Image views cache by path, so a path is never reused.
    const outputPath = `${this.source.renderDirectory}/page-${this.fileCount++}.jpg`;
    const { pdfEngine } = this.services;
    const { handle } = this.source;
    this.publishResult(
      key,
      await renderPageImage(pdfEngine, handle, request, pageSize, outputPath),
    );
    this.evictImages();
  }

  private publishResult(key: string, result: RenderResult): void {
    if (result !== 'failed') {
      this.imageByKey.delete(key);
      this.imageByKey.set(key, result);
    }
    for (const subscription of [...this.subscriptions]) {
      if (subscription.key !== key || !subscription.isPending) continue;
      subscription.isPending = false;
      subscription.listener(result);
    }
  }

  private evictImages(): void {
    const { maxImageCount, maxPixelCount } = this.cacheLimits;
    const subscribedKeys = new Set([...this.subscriptions].map(({ key }) => key));
    let pixelCount = [...this.imageByKey.values()].reduce(
      (sum, image) => sum + image.pixelCount,
      0,
    );
    for (const [key, image] of this.imageByKey) {
      if (this.imageByKey.size <= maxImageCount && pixelCount <= maxPixelCount) return;
      if (subscribedKeys.has(key)) continue;
      this.imageByKey.delete(key);
      this.services.fileStore.deletePath(image.path);
      pixelCount -= image.pixelCount;
    }
  }
}
