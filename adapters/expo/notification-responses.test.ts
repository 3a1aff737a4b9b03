import { createExpoNotificationResponses } from "@/adapters/expo/notification-responses";

const mockSystem = { lastResponse: null as unknown, listeners: new Set<(response: unknown) => void>() };

jest.mock("expo-notifications", () => ({
  getLastNotificationResponse: () => mockSystem.lastResponse,
  clearLastNotificationResponse: () => (mockSystem.lastResponse = null),
  addNotificationResponseReceivedListener(listener: (response: unknown) => void) {
    mockSystem.listeners.add(listener);
    return { remove: () => mockSystem.listeners.delete(listener) };
  },
}));

function tapNotification(identifier: string) {
  const response = { notification: { request: { identifier } } };
  mockSystem.lastResponse = response;
  mockSystem.listeners.forEach((listener) => listener(response));
}

beforeEach(() => {
  mockSystem.lastResponse = null;
  mockSystem.listeners.clear();
});

test("the tap that launched the app is delivered once, although it also arrives as an event", () => {
  const listener = jest.fn();
  tapNotification("first");

  createExpoNotificationResponses().subscribe(listener);
  tapNotification("first");

  expect(listener).toHaveBeenCalledTimes(1);
});

test("a handled tap is not delivered again after a JavaScript reload", () => {
  const listener = jest.fn();
  createExpoNotificationResponses().subscribe(() => {});
  tapNotification("first");

  createExpoNotificationResponses().subscribe(listener);

  expect(listener).not.toHaveBeenCalled();
});

test("taps on different notifications are delivered until the listener unsubscribes", () => {
  const listener = jest.fn();
  const unsubscribe = createExpoNotificationResponses().subscribe(listener);

  tapNotification("first");
  tapNotification("second");
  unsubscribe();
  tapNotification("third");

  expect(listener).toHaveBeenCalledTimes(2);
});
