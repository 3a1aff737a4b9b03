import { addDays } from "date-fns/addDays";
import * as notifications from "expo-notifications";
import range from "lodash-es/range";
import { createExpoReminderScheduler } from "@/adapters/expo/reminder-scheduler";
import { listDueRecordIds } from "@/db/reminders";
import { importPhotos } from "@/services/import-photos";
import { scheduleImportReminder } from "@/services/reminders";
import { buildImportJob, listCaptureTimes, seedLibrary } from "@/test/support/library";
import { createTestAdapters } from "@/test/support/test-adapters";
import { DEFAULT_TIME } from "@/test/support/test-clock";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { GRANTED: "granted" },
  SchedulableTriggerInputTypes: { DATE: "date" },
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const GRANTED = { status: "granted", granted: true, canAskAgain: true };
const fireAt = addDays(DEFAULT_TIME, 14);
const system = jest.mocked(notifications) as unknown as Record<keyof typeof notifications, jest.Mock>;
const pendingRequests = new Map<string, { identifier: string; trigger: { date: number } }>();

const listFireTimes = () => [...pendingRequests.values()].map((request) => new Date(request.trigger.date));

// The system enforces the stricter rule of the two platforms, and like Android does not check the permission.
beforeEach(() => {
  jest.spyOn(Date, "now").mockReturnValue(DEFAULT_TIME.getTime());
  pendingRequests.clear();
  system.getPermissionsAsync.mockResolvedValue(GRANTED);
  system.requestPermissionsAsync.mockResolvedValue(GRANTED);
  system.getAllScheduledNotificationsAsync.mockImplementation(async () => [...pendingRequests.values()]);
  system.cancelScheduledNotificationAsync.mockImplementation(async (identifier) => pendingRequests.delete(identifier));
  system.scheduleNotificationAsync.mockImplementation(async (request) => {
    if (request.trigger.date <= Date.now() || pendingRequests.size >= 64) {
      throw new Error("The date is not in the future, or 64 notifications are pending");
    }
    pendingRequests.set(request.identifier, request);
  });
});

test("an import of 600 photos gives 600 ratable records and one notification", async () => {
  const reminderScheduler = createExpoReminderScheduler();
  const adapters = await createTestAdapters({ reminderScheduler, reminderRegistry: reminderScheduler.registry });
  const assets = seedLibrary(adapters, listCaptureTimes("2023-05-06T10:00", 600));
  const options = { signal: new AbortController().signal, onProgress() {} };

  await scheduleImportReminder(adapters, await importPhotos(adapters, buildImportJob(adapters, assets), options));

  expect(await adapters.database.read((transaction) => listDueRecordIds(transaction, fireAt, null))).toHaveLength(600);
  expect(listFireTimes()).toEqual([fireAt]);
  expect(system.getAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});

test("the notification has a date trigger on the app's channel and no record details", async () => {
  await createExpoReminderScheduler().schedule("record-a", fireAt);

  expect([...pendingRequests.values()]).toEqual([
    {
      identifier: `rating-reminder-${fireAt.getTime()}`,
      content: { title: "How well did it last?", body: "Take a moment to rate the manicures you imported." },
      trigger: { type: "date", date: fireAt.getTime(), channelId: system.setNotificationChannelAsync.mock.calls[0][0] },
    },
  ]);
});

test("a notification is cancelled with the last record of its group", async () => {
  const scheduler = createExpoReminderScheduler();
  await Promise.all([scheduler.schedule("record-a", fireAt), scheduler.schedule("record-b", fireAt)]);

  await scheduler.cancel("record-a");
  expect(listFireTimes()).toEqual([fireAt]);

  await scheduler.cancel("record-b");
  expect(listFireTimes()).toEqual([]);
});

test("only the earliest 60 times are scheduled, and a cancellation admits the next one", async () => {
  const scheduler = createExpoReminderScheduler();
  await Promise.all(range(79, -1).map((index) => scheduler.schedule(`record-${index}`, addDays(fireAt, index))));

  await scheduler.cancel("record-0");

  expect(listFireTimes()).toEqual(range(1, 61).map((index) => addDays(fireAt, index)));
});

test("a time that has passed is not sent to the system", async () => {
  await createExpoReminderScheduler().schedule("record-a", DEFAULT_TIME);

  expect(system.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("a later launch keeps the notification that still has a record, and cancels the other", async () => {
  const firstScheduler = createExpoReminderScheduler();
  await Promise.all([
    firstScheduler.schedule("record-a", fireAt),
    firstScheduler.schedule("record-b", addDays(fireAt, 1)),
  ]);

  const scheduler = createExpoReminderScheduler();
  await Promise.all([scheduler.schedule("record-a", fireAt), scheduler.registry.cancelAllExcept(["record-a"])]);

  expect(listFireTimes()).toEqual([fireAt]);
  expect(system.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
});

test("a failed call does not block the next one", async () => {
  const scheduler = createExpoReminderScheduler();
  system.scheduleNotificationAsync.mockRejectedValueOnce(new Error("Alarm limit reached"));
  await expect(scheduler.schedule("record-a", fireAt)).rejects.toThrow("Alarm limit reached");

  expect(await scheduler.schedule("record-a", fireAt)).toBe("scheduled");
});

describe.each([
  ["before the first prompt on iOS", { status: "undetermined", granted: false, canAskAgain: true }, "undetermined"],
  ["before the first prompt on Android 13", { status: "denied", granted: false, canAskAgain: true }, "undetermined"],
  ["switched off in Android's settings", { status: "denied", granted: true, canAskAgain: true }, "denied"],
  ["after a final denial", { status: "denied", granted: false, canAskAgain: false }, "denied"],
])("%s", (_, status, expectedPermission) => {
  beforeEach(() => system.getPermissionsAsync.mockResolvedValue(status));

  test(`the permission is ${expectedPermission}`, async () => {
    expect(await createExpoReminderScheduler().registry.getPermission()).toBe(expectedPermission);
  });

  test("scheduling is denied without a prompt", async () => {
    expect(await createExpoReminderScheduler().schedule("record-a", fireAt)).toBe("denied");
    expect(listFireTimes()).toEqual([]);
    expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

test("the channel is created before the prompt", async () => {
  expect(await createExpoReminderScheduler().permission()).toBe("granted");

  const [channelOrder] = system.setNotificationChannelAsync.mock.invocationCallOrder;
  expect(channelOrder).toBeLessThan(system.requestPermissionsAsync.mock.invocationCallOrder[0]);
});
