import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { EmptyState } from '../../../components/states/EmptyState';
import { useAppDispatch } from '../../../store/hooks';
import { signOut } from '../session';

interface SessionErrorScreenProps {
  message: string;
  onRetry: () => void;
}

/** Shown when a stored session cannot be opened. */
export function SessionErrorScreen({ message, onRetry }: SessionErrorScreenProps) {
  const dispatch = useAppDispatch();
  return (
    <Screen
      footer={<Button label="Sign out" variant="tonal" onPress={() => dispatch(signOut())} />}
    >
      <ScrollContent>
        <EmptyState
          icon="account-alert-outline"
          title="Couldn't open your account"
          message={message}
          action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
        />
      </ScrollContent>
    </Screen>
  );
}
