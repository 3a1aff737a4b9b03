import { act, screen, userEvent } from "@testing-library/react-native";
import { openPhotoViewer } from "@/components/photos/open-photo-viewer";
import { buildPhoto } from "@/test/support/builders";
import { advanceTimers, renderApp } from "@/test/support/render-app";
import { doubleTapPhoto, layOutViewport, performDrag } from "@/test/support/sampler";

const PHOTOS = [buildPhoto(), buildPhoto({ role: "before" }), buildPhoto({ role: "closeup" })];

async function renderViewer(initialIndex) {
  const app = await renderApp();
  await act(() => openPhotoViewer({ photos: PHOTOS, initialIndex }));
  await layOutViewport();
  return app;
}

async function swipeLeft() {
  await performDrag("viewer-pan", { x: 280, y: 200 }, { x: 40, y: 200 });
}

test("a swipe shows the next photo", async () => {
  await renderViewer(1);
  await swipeLeft();
  expect(screen.getByRole("img", { name: "Close-up photo, 3 of 3" })).toBeOnTheScreen();
});

test("a swipe past the last photo stays on it", async () => {
  await renderViewer(2);
  await swipeLeft();
  expect(screen.getByRole("img", { name: "Close-up photo, 3 of 3" })).toBeOnTheScreen();
});

test("a swipe on a zoomed photo stays on it", async () => {
  await renderViewer(0);
  await doubleTapPhoto({ x: 150, y: 200 });
  await swipeLeft();
  expect(screen.getByRole("img", { name: "Finished photo, 1 of 3" })).toBeOnTheScreen();
});

test("changing the photo resets the zoom", async () => {
  await renderViewer(0);
  await doubleTapPhoto({ x: 150, y: 200 });
  expect(screen.getByRole("button", { name: "Zoom out" })).toBeOnTheScreen();
  await userEvent.press(screen.getByRole("button", { name: "Next photo" }));
  await advanceTimers(500);
  expect(screen.getByRole("button", { name: "Zoom in" })).toBeOnTheScreen();
});

test("a downward swipe closes the viewer", async () => {
  const { getPathname } = await renderViewer(0);
  await performDrag("viewer-pan", { x: 150, y: 50 }, { x: 150, y: 350 });
  expect(getPathname()).toBe("/");
});

test("the close button closes the viewer", async () => {
  const { getPathname } = await renderViewer(0);
  await userEvent.press(screen.getByRole("button", { name: "Close photo" }));
  expect(getPathname()).toBe("/");
});

test("a direct link asks for a photo", async () => {
  await renderApp({ initialUrl: "/photo-viewer" });
  expect(screen.getByRole("heading", { name: "Choose a photo first" })).toBeOnTheScreen();
});
