import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";
import { openSampler } from "@/components/sampler/open-sampler";
import { buildPhoto } from "@/test/support/builders";
import { encodeJpeg, encodeQuadrantJpeg, getChannelError, QUADRANT_COLORS } from "@/test/support/jpeg-fixtures";
import { advanceTimers, renderApp } from "@/test/support/render-app";
import {
  doubleTapPhoto,
  getSampledHex,
  layOutViewport,
  performDrag,
  performGesture,
  tapSamplerPhoto,
} from "@/test/support/sampler";
import { createTestAdapters } from "@/test/support/test-adapters";

const PHOTO_SIZE = { width: 150, height: 200 };
const GRAY = "#808080";
const quadrantPhoto = buildPhoto(PHOTO_SIZE);
const grayPhoto = buildPhoto({ ...PHOTO_SIZE, role: "closeup" });
const missingPhoto = buildPhoto(PHOTO_SIZE);

async function renderSampler(request = {}, prepareStorage = () => {}) {
  const adapters = await createTestAdapters();
  await adapters.photoStorage.writeFile(quadrantPhoto.fileName, encodeQuadrantJpeg(PHOTO_SIZE));
  await adapters.photoStorage.writeFile(
    grayPhoto.fileName,
    encodeJpeg(PHOTO_SIZE, () => GRAY),
  );
  prepareStorage(adapters.photoStorage);
  const app = await renderApp({ adapters });
  const onConfirm = jest.fn();
  await act(() => openSampler({ photos: [quadrantPhoto], confirmLabel: "Add color", onConfirm, ...request }));
  await advanceTimers();
  if (screen.queryByTestId("photo-viewport")) {
    await layOutViewport();
  }
  return { ...app, onConfirm };
}

function expectSampledColor(expectedHex) {
  expect(getChannelError(getSampledHex(), expectedHex)).toBeLessThanOrEqual(3);
}

async function performAccessibilityAction(actionName) {
  await fireEvent(screen.getByLabelText("Photo to pick a shade from"), "accessibilityAction", {
    nativeEvent: { actionName },
  });
  await advanceTimers(100);
}

describe("sampling", () => {
  test("nothing can be confirmed before the first tap", async () => {
    await renderSampler();
    expect(screen.getByText("Tap a nail")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Add color" })).toBeDisabled();
  });

  test("a drag samples where the finger ends", async () => {
    await renderSampler();
    await performDrag("sampler-pan", { x: 50, y: 50 }, { x: 250, y: 300 });
    expectSampledColor(QUADRANT_COLORS.bottomRight);
  });

  test("the loupe follows the finger", async () => {
    await renderSampler();
    await performDrag("sampler-pan", { x: 50, y: 50 }, { x: 150, y: 300 });
    expect(getAnimatedStyle(screen.getByTestId("loupe")).transform).toEqual([{ translateX: 150 }, { translateY: 204 }]);
  });

  test("the file is read once for any number of samples", async () => {
    const { adapters } = await renderSampler({}, (photoStorage) => jest.spyOn(photoStorage, "readFile"));
    await tapSamplerPhoto({ x: 50, y: 50 });
    await tapSamplerPhoto({ x: 250, y: 50 });
    expect(adapters.photoStorage.readFile).toHaveBeenCalledTimes(1);
  });

  test("a tap during decoding gets its color afterwards", async () => {
    let resolveRead;
    await renderSampler({}, (photoStorage) => {
      jest.spyOn(photoStorage, "readFile").mockReturnValue(new Promise((resolve) => (resolveRead = resolve)));
    });
    await tapSamplerPhoto({ x: 50, y: 50 });
    expect(screen.getByLabelText("Loading photo")).toBeOnTheScreen();
    await act(() => resolveRead(encodeQuadrantJpeg(PHOTO_SIZE)));
    expectSampledColor(QUADRANT_COLORS.topLeft);
  });

  test("screen reader actions move the marker from the center", async () => {
    await renderSampler();
    await performAccessibilityAction("moveUp");
    await performAccessibilityAction("moveRight");
    expectSampledColor(QUADRANT_COLORS.topRight);
  });
});

describe("on a zoomed photo", () => {
  test("a tap samples the pixel under the finger after a pinch", async () => {
    await renderSampler();
    await performGesture(
      "zoom-pinch",
      [1, 1, 4, 4].map((scale) => ({ scale, focalX: 300, focalY: 0 })),
    );
    await tapSamplerPhoto({ x: 50, y: 350 });
    expectSampledColor(QUADRANT_COLORS.topRight);
  });

  test("a drag pans the photo", async () => {
    await renderSampler();
    await doubleTapPhoto({ x: 150, y: 200 });
    await performDrag("sampler-pan", { x: 280, y: 100 }, { x: 20, y: 100 });
    await tapSamplerPhoto({ x: 50, y: 50 });
    expectSampledColor(QUADRANT_COLORS.topRight);
  });

  test("a pan keeps the sample", async () => {
    await renderSampler();
    await doubleTapPhoto({ x: 150, y: 200 });
    await tapSamplerPhoto({ x: 50, y: 50 });
    await performDrag("sampler-pan", { x: 280, y: 380 }, { x: 100, y: 250 });
    expectSampledColor(QUADRANT_COLORS.topLeft);
  });

  test("a drag on the loupe moves the marker by the same distance", async () => {
    await renderSampler();
    await doubleTapPhoto({ x: 150, y: 200 });
    await tapSamplerPhoto({ x: 100, y: 260 });
    await performDrag("sampler-pan", { x: 100, y: 164 }, { x: 220, y: 164 });
    expectSampledColor(QUADRANT_COLORS.bottomRight);
  });

  test("a pinch whose first finger moves early keeps the sample", async () => {
    await renderSampler();
    await tapSamplerPhoto({ x: 50, y: 50 });
    await performGesture(
      "sampler-pan",
      [1, 1, 1, 2, 2].map((numberOfPointers) => ({ x: 250, y: 350, numberOfPointers })),
    );
    expectSampledColor(QUADRANT_COLORS.topLeft);
  });

  test("the zoom button zooms in on the marker", async () => {
    await renderSampler();
    await tapSamplerPhoto({ x: 10, y: 390 });
    await userEvent.press(screen.getByRole("button", { name: "Zoom in" }));
    await advanceTimers(500);
    await tapSamplerPhoto({ x: 250, y: 50 });
    expectSampledColor(QUADRANT_COLORS.bottomLeft);
  });
});

describe("choice of photo", () => {
  test("the requested photo is shown first", async () => {
    await renderSampler({ photos: [quadrantPhoto, grayPhoto], initialPhotoId: grayPhoto.id });
    expect(screen.getByRole("radio", { name: "Close-up photo, 2 of 2" })).toBeChecked();
  });

  test("a tap samples the chosen photo", async () => {
    await renderSampler({ photos: [quadrantPhoto, grayPhoto] });
    await userEvent.press(screen.getByRole("radio", { name: "Close-up photo, 2 of 2" }));
    await tapSamplerPhoto({ x: 50, y: 50 });
    expectSampledColor(GRAY);
  });

  test("choosing another photo clears the sample", async () => {
    await renderSampler({ photos: [quadrantPhoto, grayPhoto] });
    await tapSamplerPhoto({ x: 50, y: 50 });
    await userEvent.press(screen.getByRole("radio", { name: "Close-up photo, 2 of 2" }));
    expect(screen.getByRole("button", { name: "Add color" })).toBeDisabled();
  });

  test("a photo that fails to open can be retried", async () => {
    const { adapters } = await renderSampler({ photos: [missingPhoto] });
    expect(screen.getByRole("heading", { name: "This photo won’t open" })).toBeOnTheScreen();
    await adapters.photoStorage.copyFile(grayPhoto.fileName, missingPhoto.fileName);
    await userEvent.press(screen.getByRole("button", { name: "Retry" }));
    expect(await screen.findByText("Tap a nail")).toBeOnTheScreen();
  });
});

describe("opening and closing", () => {
  test("the shade to replace is shown for comparison", async () => {
    await renderSampler({ currentHex: "#112233" });
    expect(screen.getByRole("img", { name: "Current shade #112233" })).toBeOnTheScreen();
  });

  test("a double press on the confirm button reports the color once and closes", async () => {
    const { onConfirm, getPathname } = await renderSampler({ photos: [grayPhoto] });
    await tapSamplerPhoto({ x: 50, y: 50 });
    const confirmButton = screen.getByRole("button", { name: "Add color" });
    await act(async () => {
      await fireEvent.press(confirmButton);
      await fireEvent.press(confirmButton);
    });
    expect(onConfirm.mock.calls).toEqual([[GRAY]]);
    expect(getPathname()).toBe("/");
  });

  test("Cancel closes without a color", async () => {
    const { onConfirm, getPathname } = await renderSampler();
    await tapSamplerPhoto({ x: 50, y: 50 });
    await userEvent.press(screen.getByRole("button", { name: "Cancel" }));
    expect(onConfirm).not.toHaveBeenCalled();
    expect(getPathname()).toBe("/");
  });

  test("a second request while the sampler opens adds no second screen", async () => {
    const { getPathname } = await renderSampler();
    await act(() => openSampler({ photos: [quadrantPhoto], confirmLabel: "Add color", onConfirm: () => {} }));
    await userEvent.press(screen.getByRole("button", { name: "Cancel" }));
    expect(getPathname()).toBe("/");
  });

  test("a direct link asks for a photo", async () => {
    await renderApp({ initialUrl: "/sampler" });
    expect(screen.getByRole("heading", { name: "Choose a photo first" })).toBeOnTheScreen();
  });
});
