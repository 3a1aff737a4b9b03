import fc from "fast-check";
import { EDIT_IDEA_COMMAND, EDIT_RECORD_COMMAND } from "@/test/database/editor-commands";
import { JOURNAL_COMMANDS } from "@/test/database/journal-commands";
import { createModel } from "@/test/database/journal-model";
import { createTestDevice } from "@/test/support/test-device";

// A repeated command is chosen more often.
const COMMANDS = [...Array(8).fill(EDIT_RECORD_COMMAND), ...Array(3).fill(EDIT_IDEA_COMMAND), ...JOURNAL_COMMANDS];

test("any sequence of operations leaves the journal equal to the model", () =>
  fc.assert(
    fc.asyncProperty(fc.commands(COMMANDS, { maxCommands: 60, size: "max" }), (commands) =>
      fc.asyncModelRun(async () => ({ model: createModel(), real: { device: await createTestDevice() } }), commands),
    ),
    { numRuns: 4 },
  ));
