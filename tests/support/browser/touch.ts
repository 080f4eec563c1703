import { setTimeout as sleep } from 'node:timers/promises';

import type { CDPSession, Locator } from '@playwright/test';

const MOVE_COUNT = 12;
const HOLD_DURATION_MS = 600;
const LONG_PRESS_DURATION_MS = 1000;
/** Longer than the window over which gesture-handler and Chromium measure a fling's velocity. */
const REST_DURATION_MS = 120;

/** In CSS pixels of the viewport. */
interface Point {
  x: number;
  y: number;
}

/** A locator stands for its centre. */
type Target = Point | Locator;

/** Returns the viewport position of a point that is given in 0-1 of the element's box. */
export async function getPointIn(locator: Locator, { x, y }: Point = { x: 0.5, y: 0.5 }) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return { x: box.x + box.width * x, y: box.y + box.height * y };
}

function resolveTarget(target: Target) {
  return 'boundingBox' in target ? getPointIn(target) : target;
}

function interpolatePoint(start: Point, end: Point, fraction: number) {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

function getTwoTouchPoints({ x, y }: Point, distance: number) {
  return [-1, 1].map((direction) => ({ x: x + (direction * distance) / 2, y }));
}

/** Touch gestures, which Playwright's own API lacks. */
export class Touch {
  constructor(private readonly session: CDPSession) {}

  /** Comes to rest before it lifts, so nothing keeps scrolling. */
  async drag(from: Target, to: Target) {
    await this.moveTouchPoints([[await resolveTarget(from)], [await resolveTarget(to)]]);
  }

  /** Lifts while it is moving. */
  async fling(from: Target, to: Target) {
    await this.moveTouchPoints([[await resolveTarget(from)], [await resolveTarget(to)]], {
      restMs: 0,
    });
  }

  async holdAndDrag(from: Target, to: Target) {
    const positions = [[await resolveTarget(from)], [await resolveTarget(to)]];
    await this.moveTouchPoints(positions, { holdMs: HOLD_DURATION_MS });
  }

  async longPress(target: Target) {
    await this.dispatchTouchEvent('touchStart', [await resolveTarget(target)]);
    await sleep(LONG_PRESS_DURATION_MS);
    // After a touchEnd Chromium sends a click, which would land on what the press opened.
    await this.dispatchTouchEvent('touchCancel', []);
  }

  async doubleTap(target: Target) {
    const point = await resolveTarget(target);
    const types = ['touchStart', 'touchEnd', 'touchStart', 'touchEnd'] as const;
    // Waiting for each event to be handled could exceed the double-tap interval on a busy machine.
    await Promise.all(
      types.map((type) => this.dispatchTouchEvent(type, type === 'touchEnd' ? [] : [point])),
    );
  }

  /** Draws one stroke through `points`. */
  async drawStroke(points: Point[]) {
    await this.moveTouchPoints(points.map((point) => [point]));
  }

  /** Changes the distance between two fingers by the factor `scale`. */
  async pinch(center: Target, scale: number) {
    const point = await resolveTarget(center);
    const startDistance = 300 / Math.max(1, scale);
    await this.moveTouchPoints([
      getTwoTouchPoints(point, startDistance),
      getTwoTouchPoints(point, startDistance * scale),
    ]);
  }

  async panWithTwoFingers(from: Target, to: Target) {
    const points = [await resolveTarget(from), await resolveTarget(to)];
    await this.moveTouchPoints(points.map((point) => getTwoTouchPoints(point, 80)));
  }

  /** Each item of `positions` holds one point for each finger. */
  private async moveTouchPoints(
    positions: Point[][],
    { holdMs = 0, restMs = REST_DURATION_MS } = {},
  ) {
    // Waiting for the touch to be handled could turn a swipe into a hold on a busy machine.
    const touchStart = this.dispatchTouchEvent('touchStart', positions[0]);
    if (holdMs > 0) await touchStart.then(() => sleep(holdMs));
    for (let index = 1; index < positions.length; index++) {
      for (let moveNumber = 1; moveNumber <= MOVE_COUNT; moveNumber++) {
        const points = positions[index].map((end, finger) =>
          interpolatePoint(positions[index - 1][finger], end, moveNumber / MOVE_COUNT),
        );
        await this.dispatchTouchEvent('touchMove', points);
      }
    }
    await sleep(restMs);
    await Promise.all([touchStart, this.dispatchTouchEvent('touchEnd', [])]);
  }

  private dispatchTouchEvent(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    points: Point[],
  ) {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    return this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
