import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { openPhotoViewer } from "@/components/photos/open-photo-viewer";
import { buildPhoto, buildRecord } from "@/test/support/builders";
import { advanceTimers, renderApp } from "@/test/support/render-app";
import { doubleTapPhoto, layOutViewport, performDrag } from "@/test/support/sampler";
import { seedRecords } from "@/test/support/seed";
import { createTestAdapters } from "@/test/support/test-adapters";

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

describe("the pager on Record Detail", () => {
  async function renderPager(photos = PHOTOS) {
    const adapters = await createTestAdapters();
    await seedRecords(adapters, [buildRecord({ id: "record", photos })]);
    await renderApp({ adapters, initialUrl: "/record/record" });
    return screen.findAllByRole("button", { name: /photo, \d+ of/ });
  }

  function listImages(page) {
    return page.queryAll(({ type }) => type.includes("ExpoImage"));
  }

  async function scrollToPage(index) {
    const contentOffset = { x: index * Dimensions.get("window").width, y: 0 };
    const [scrollView] = screen.container.queryAll(({ props }) => props.pagingEnabled);
    await fireEvent.scroll(scrollView, { nativeEvent: { contentOffset } });
  }

  test("the caption follows a swipe", async () => {
    await renderPager();
    await scrollToPage(1);
    expect(screen.getByText("Before · 2 of 3", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test("only the current photo and its neighbors are loaded", async () => {
    const pages = await renderPager(Array.from({ length: 6 }, () => buildPhoto()));
    await scrollToPage(3);
    expect(pages.map((page) => listImages(page).length)).toEqual([0, 0, 1, 1, 1, 0]);
  });

  test("a photo whose file is missing says so", async () => {
    const [firstPage] = await renderPager();
    await fireEvent(listImages(firstPage)[0], "error", { nativeEvent: { error: "ENOENT" } });
    expect(screen.getByText("This photo is no longer on this phone.")).toBeOnTheScreen();
  });

  test("a tap opens the viewer on that photo", async () => {
    const pages = await renderPager();
    await userEvent.press(pages[1]);
    await layOutViewport();
    expect(screen.getByRole("img", { name: "Before photo, 2 of 3" })).toBeOnTheScreen();
  });
});
