import { createContext, useCallback, useState, type ReactNode } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface PendingConfirmation extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<((options: ConfirmOptions) => Promise<boolean>) | null>(null);

/** Returns a function that asks the user in a sheet and resolves to the answer. */
export function useConfirm() {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider');
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [[current], setQueue] = useState<PendingConfirmation[]>([]);

  const requestConfirmation = useCallback(
    (options: ConfirmOptions) =>
      new Promise<boolean>((resolve) => setQueue((queue) => [...queue, { ...options, resolve }])),
    [],
  );

  function submitAnswer(isConfirmed: boolean) {
    setQueue((queue) => queue.slice(1));
    current?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {current && (
        <Sheet
          title={current.title}
          onClose={() => submitAnswer(false)}
          footer={
            <>
              <Button
                label={current.confirmLabel}
                variant={current.isDestructive ? 'emergency' : 'filled'}
                onPress={() => submitAnswer(true)}
              />
              <Button
                label={current.cancelLabel ?? 'Cancel'}
                variant="tonal"
                onPress={() => submitAnswer(false)}
              />
            </>
          }
        >
          <Text>{current.message}</Text>
        </Sheet>
      )}
    </ConfirmContext>
  );
}
