import type { ReactNode } from "react";
import { create } from "zustand";
import type { ConfirmationRequest, Dialogs } from "@/adapters/dialogs";
import { SystemDialog } from "@/dev/stand-ins/system-dialog";

interface PendingAlert extends ConfirmationRequest {
  resolve: (isConfirmed: boolean) => void;
}

const useAlertQueue = create<{ alerts: PendingAlert[] }>(() => ({ alerts: [] }));

export const alertDialogs: Dialogs = {
  requestConfirmation: (request) =>
    new Promise((resolve) => {
      useAlertQueue.setState(({ alerts }) => ({ alerts: [...alerts, { ...request, resolve }] }));
    }),
};

function closeAlert(alert: PendingAlert, isConfirmed: boolean): void {
  useAlertQueue.setState(({ alerts }) => ({ alerts: alerts.filter((queuedAlert) => queuedAlert !== alert) }));
  alert.resolve(isConfirmed);
}

/** Removes the pending alerts without settling their requests. */
export function dismissAlerts(): void {
  useAlertQueue.setState({ alerts: [] });
}

/** Shows the requests of `alertDialogs`, one at a time. */
export function AlertHost(): ReactNode {
  const alert = useAlertQueue(({ alerts }) => alerts[0]);
  if (!alert) {
    return null;
  }
  return (
    <SystemDialog onDismiss={() => closeAlert(alert, false)}>
      <div className="system-alert" role="alertdialog" aria-label={alert.title} aria-describedby="alert-message">
        <h2>{alert.title}</h2>
        <p id="alert-message">{alert.message}</p>
        <div className="system-actions">
          <button type="button" onClick={() => closeAlert(alert, false)}>
            {alert.cancelLabel}
          </button>
          <button
            type="button"
            className={alert.isDestructive ? "destructive" : "preferred"}
            onClick={() => closeAlert(alert, true)}
          >
            {alert.confirmLabel}
          </button>
        </div>
      </div>
    </SystemDialog>
  );
}
