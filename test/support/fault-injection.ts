import { createDatabase } from "@/db/database";
import { restartDevice, type TestDevice } from "@/test/support/test-device";

export interface Fault {
  name: string;
  /** Runs before the chosen step. The step fails when this throws. */
  trigger: (controller: AbortController) => void;
  /** True when `trigger` also runs before every later step, and the device then restarts. */
  endsProcess?: boolean;
}

function createErrorFault(name: string, message: string): Fault {
  return {
    name,
    trigger() {
      throw new Error(message);
    },
  };
}

export const IO_ERROR = createErrorFault("an I/O error", "disk I/O error");
export const FULL_DISK = createErrorFault("a full disk", "database or disk is full");
export const PROCESS_EXIT: Fault = { ...createErrorFault("a process exit", "process exited"), endsProcess: true };
export const CANCELLATION: Fault = { name: "a cancellation", trigger: (controller) => controller.abort() };

/** A step is one SQL statement, one call of photo storage or the cancellation of a reminder. */
function interceptSteps(device: TestDevice, onStep: (stepName: string) => void): TestDevice {
  const { connection, photoStorage, reminderScheduler } = device;

  async function interceptCall<Result>(stepName: string, call: () => Promise<Result>): Promise<Result> {
    onStep(stepName);
    return call();
  }

  /** A write that fails leaves a truncated file. */
  async function interceptWrite<Result>(fileName: string, write: () => Promise<Result>): Promise<Result> {
    try {
      onStep(`write ${fileName}`);
    } catch (error) {
      await photoStorage.writeFile(fileName, new Uint8Array());
      throw error;
    }
    return write();
  }

  return {
    ...device,
    database: createDatabase(async () => ({
      execute: (sql, parameters) => interceptCall(sql, () => connection.execute(sql, parameters)),
      executeScript: (sql) => interceptCall(sql, () => connection.executeScript(sql)),
    })),
    photoStorage: {
      ...photoStorage,
      hasFile(fileName) {
        onStep(`check ${fileName}`);
        return photoStorage.hasFile(fileName);
      },
      readFile: (fileName) => interceptCall(`read ${fileName}`, () => photoStorage.readFile(fileName)),
      deleteFile: (fileName) => interceptCall(`delete ${fileName}`, () => photoStorage.deleteFile(fileName)),
      writeFile: (fileName, bytes) => interceptWrite(fileName, () => photoStorage.writeFile(fileName, bytes)),
      copyFile: (source, fileName) => interceptWrite(fileName, () => photoStorage.copyFile(source, fileName)),
      encodeImage: (uri, fileName, options) =>
        interceptWrite(fileName, () => photoStorage.encodeImage(uri, fileName, options)),
    },
    reminderScheduler: {
      ...reminderScheduler,
      cancel: (id) => interceptCall(`cancel ${id}`, () => reminderScheduler.cancel(id)),
    },
  };
}

interface FaultTest<Result> {
  fault: Fault;
  /** Returns a device in the state before the operation. */
  createDevice: () => Promise<TestDevice>;
  runOperation: (device: TestDevice, signal: AbortSignal) => Promise<Result>;
  /** Receives the same process after a transient fault, and a new one after a process exit. */
  verifyState: (device: TestDevice, outcome: PromiseSettledResult<Result>) => Promise<void>;
}

/** Runs the operation once for each of its steps, with `fault` at that step, and verifies the state after each run. */
export async function expectRecoveryAtEachStep<Result>(faultTest: FaultTest<Result>): Promise<void> {
  const { fault, createDevice, runOperation, verifyState } = faultTest;
  for (let stepIndex = 0; ; stepIndex += 1) {
    const device = await createDevice();
    const controller = new AbortController();
    const stepNames: string[] = [];
    const faultyDevice = interceptSteps(device, (stepName) => {
      const currentIndex = stepNames.push(stepName) - 1;
      if (currentIndex === stepIndex || (currentIndex > stepIndex && fault.endsProcess)) {
        fault.trigger(controller);
      }
    });

    const [outcome] = await Promise.allSettled([runOperation(faultyDevice, controller.signal)]);
    // Lets the work that the operation started without awaiting it finish.
    await new Promise((resolve) => setImmediate(resolve));

    if (stepIndex === stepNames.length) {
      expect([outcome.status, stepIndex > 0]).toEqual(["fulfilled", true]);
      return;
    }
    try {
      const currentDevice = fault.endsProcess ? await restartDevice(device) : faultyDevice;
      await verifyState(currentDevice, outcome);
      currentDevice.connection.close();
    } catch (cause) {
      throw new Error(`Wrong state after ${fault.name} at step ${stepIndex}: ${stepNames[stepIndex]}`, { cause });
    }
  }
}
