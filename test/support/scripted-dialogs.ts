import type { ConfirmationRequest, Dialogs } from "@/adapters/dialogs";

export interface ScriptedDialogs extends Dialogs {
  /** Sets the answer to the next confirmation. With no queued answer, the user cancels. */
  queueAnswer(isConfirmed: boolean): void;
  /** Every confirmation shown so far. */
  requests: ConfirmationRequest[];
}

export function createScriptedDialogs(): ScriptedDialogs {
  const answers: boolean[] = [];
  const requests: ConfirmationRequest[] = [];
  return {
    requests,
    queueAnswer: (isConfirmed) => answers.push(isConfirmed),
    async requestConfirmation(request) {
      requests.push(request);
      return answers.shift() ?? false;
    },
  };
}
