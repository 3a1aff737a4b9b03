import { act, fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import type { Point } from "@/domain/viewport";
import { advanceTimers } from "@/test/support/render-app";

/** A photo with a 3:4 aspect ratio fills this viewport exactly. */
export const VIEWPORT = { width: 300, height: 400 };
const ANIMATION_DURATION = 500;

/** Gives the open sampler or photo viewer its size, since Jest performs no layout. */
export async function layOutViewport(): Promise<void> {
  await fireEvent(await screen.findByTestId("photo-viewport"), "layout", { nativeEvent: { layout: VIEWPORT } });
  await advanceTimers();
}

/**
 * Sends `events` to the gesture with `testId`, and waits for the animations that it starts.
 * The first event begins the gesture, the second activates it, and the last ends it.
 */
export async function performGesture(testId: string, events: object[]): Promise<void> {
  await act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTimers(ANIMATION_DURATION);
}

/** Drags one finger from `start` to `end`, and lifts it at rest. */
export async function performDrag(testId: string, start: Point, end: Point): Promise<void> {
  const startEvent = { ...start, translationX: 0, translationY: 0, velocityX: 0, velocityY: 0, numberOfPointers: 1 };
  const endEvent = { ...startEvent, ...end, translationX: end.x - start.x, translationY: end.y - start.y };
  await performGesture(testId, [startEvent, startEvent, endEvent, endEvent]);
}

export async function tapSamplerPhoto(point: Point): Promise<void> {
  await performGesture("sampler-tap", [point, point, point]);
}

export async function doubleTapPhoto(point: Point): Promise<void> {
  await performGesture("zoom-double-tap", [point, point, point]);
}

/** Returns the `#RRGGBB` value that the sampler shows. */
export function getSampledHex(): string {
  return screen.getByText(/^#[0-9A-F]{6}$/).props.children;
}
