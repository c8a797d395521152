import { createContext, useCallback, useContext, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useRequiredContext } from './useRequiredContext';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null leaves only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

interface OpenDialog extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const CurrentDialogContext = createContext<OpenDialog | null>(null);
const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function DialogProvider({ children }: PropsWithChildren): ReactNode {
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    (confirmation) =>
      new Promise((resolve) => {
        setDialog({
          ...confirmation,
          onAnswer(isConfirmed) {
            setDialog(null);
            resolve(isConfirmed);
          },
        });
      }),
    [],
  );
  return (
    <ConfirmationContext value={requestConfirmation}>
      <CurrentDialogContext value={dialog}>{children}</CurrentDialogContext>
    </ConfirmationContext>
  );
}

export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'DialogProvider');
}

export function useCurrentDialog(): OpenDialog | null {
  return useContext(CurrentDialogContext);
}
