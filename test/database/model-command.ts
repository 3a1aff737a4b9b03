import fc from "fast-check";
import type { Model } from "@/test/database/journal-model";
import { expectDeviceToMatchModel } from "@/test/database/model-invariants";
import type { TestDevice } from "@/test/support/test-device";

/** A restart replaces `device`. */
export interface System {
  device: TestDevice;
}

export type ModelCommand = fc.AsyncCommand<Model, System>;

/** Few enough that they collide, in several spellings of the same name. */
export const NAME_ARBITRARY = fc.constantFrom("Iris", " IRIS ", "Café", "cafe\u0301", "Lune", "100%", "ネイル", "ﾈｲﾙ");

/** Returns commands that call `runCommand` with the values of `arbitraries`, then compare the device with the model. */
export function defineCommand<Input>(
  name: string,
  arbitraries: { [Key in keyof Input]: fc.Arbitrary<Input[Key]> },
  runCommand: (model: Model, system: System, input: Input) => Promise<void>,
): fc.Arbitrary<ModelCommand> {
  return fc.record(arbitraries).map((input) => ({
    check: () => true,
    async run(model, system) {
      await runCommand(model, system, input as Input);
      await expectDeviceToMatchModel(system.device, model);
    },
    toString: () => `${name}(${JSON.stringify(input)})`,
  }));
}

/** Returns the item at `index` modulo the number of items, or undefined when there is none. */
export function selectItem<Item>(items: Iterable<Item>, index: number): Item | undefined {
  const list = [...items];
  return list[index % list.length];
}
