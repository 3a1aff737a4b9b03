import type { ReactNode } from "react";
import { Modal } from "react-native";

interface SystemDialogProps {
  onDismiss: () => void;
  children: ReactNode;
}

/** Centers `children` over a dimmed screen, above every modal that was mounted earlier. */
export function SystemDialog({ onDismiss, children }: SystemDialogProps): ReactNode {
  return (
    <Modal transparent onRequestClose={onDismiss}>
      <div
        className="system-backdrop"
        role="presentation"
        // Receives the modal's initial focus, which would otherwise outline the first button.
        tabIndex={-1}
        onClick={(event) => event.target === event.currentTarget && onDismiss()}
      >
        {children}
      </div>
    </Modal>
  );
}
