import { createRandom } from "@/dev/demo/random";

// Differs from the seeds of the demo and generated journals, whose ids come from the same generator.
const random = createRandom(20_250_310);

/** Returns the next UUID of a fixed sequence. Ids break ties in the Journal's order, so random ones vary a test's result. */
export function generateTestId(): string {
  return random.generateUuid();
}
