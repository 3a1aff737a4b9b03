import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { router } from "expo-router";
import { closeScreen } from "@/components/ui/navigation";
import { buildRecord } from "@/test/support/builders";
import { advanceTimers, renderApp } from "@/test/support/render-app";
import { seedRecords } from "@/test/support/seed";
import { createTestAdapters } from "@/test/support/test-adapters";

const record = buildRecord();

async function renderAppWithRecord(initialUrl = "/") {
  const adapters = await createTestAdapters();
  await seedRecords(adapters, [record]);
  return renderApp({ adapters, initialUrl });
}

/** Returns the style of the native stack's top screen, which is the one that the system applies. */
function getStatusBarStyle() {
  return screen.container.queryAll((element) => element.props.statusBarStyle !== undefined).at(-1)?.props
    .statusBarStyle;
}

describe("the status bar in the light theme", () => {
  test("is dark on the Journal", async () => {
    await renderAppWithRecord();

    expect(getStatusBarStyle()).toBe("dark");
  });

  test("is light over a record's cover photo", async () => {
    await renderAppWithRecord(`/record/${record.id}`);
    await screen.findByRole("button", { name: "Edit" });

    expect(getStatusBarStyle()).toBe("light");
  });

  test("is dark once the cover photo has scrolled away", async () => {
    await renderAppWithRecord(`/record/${record.id}`);
    await screen.findByRole("button", { name: "Edit" });
    const scrollView = screen.container
      .queryAll(({ type, props }) => type === "RCTScrollView" && !props.horizontal)
      .at(-1);

    await fireEvent.scroll(scrollView!, { nativeEvent: { contentOffset: { y: 2000 } } });

    expect(getStatusBarStyle()).toBe("dark");
  });

  test("is light in Salon View", async () => {
    await renderAppWithRecord(`/record/${record.id}`);

    await userEvent.press(await screen.findByRole("button", { name: "Salon View" }));
    await screen.findByRole("button", { name: "Close" });

    expect(getStatusBarStyle()).toBe("light");
  });
});

test.each(["Settings", "New manicure", /^Wearing now/])("a double tap on %s opens one screen", async (name) => {
  const app = await renderAppWithRecord();
  const button = await screen.findByRole("button", { name });

  await fireEvent.press(button);
  await fireEvent.press(button);
  await advanceTimers();
  await act(() => router.back());

  expect(app.getPathname()).toBe("/");
});

test("two closes in one task close one screen", async () => {
  const app = await renderAppWithRecord(`/record/${record.id}`);
  await userEvent.press(await screen.findByRole("button", { name: "Salon View" }));

  await act(() => {
    closeScreen();
    closeScreen();
  });

  expect(app.getPathname()).toBe(`/record/${record.id}`);
});
