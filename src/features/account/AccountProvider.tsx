import { createContext, type ReactNode } from 'react';
import { describeError } from '../../api/errors';
import type { Account } from '../../api/generated/types.gen';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { CardListSkeleton } from '../../components/states/Skeleton';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { SessionErrorScreen } from '../auth/screens/SessionErrorScreen';
import { useGetAccountQuery } from './endpoints';

const AccountContext = createContext<Account | null>(null);

/** Renders `children` once the account is known, from the cache or the server. */
export function AccountProvider({ children }: { children: ReactNode }) {
  const { data: account, error, isFetching, refetch } = useGetAccountQuery();

  if (account) return <AccountContext value={account}>{children}</AccountContext>;
  if (error && !isFetching)
    return <SessionErrorScreen message={describeError(error)} onRetry={refetch} />;
  return (
    <Screen>
      <ScrollContent>
        <CardListSkeleton />
      </ScrollContent>
    </Screen>
  );
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountProvider');
}
