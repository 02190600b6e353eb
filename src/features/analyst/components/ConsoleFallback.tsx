import type { ReactNode } from 'react';
import { getErrorCode } from '../../../api/errors';
import { ScrollContent } from '../../../components/ScrollContent';
import { QueryFallback } from '../../../components/states/QueryState';
import type { QueryStatus } from '../../../components/states/queryStatus';
import { ConnectionRequired } from './ConnectionRequired';

/** QueryFallback for the console, which keeps nothing for offline use. */
export function ConsoleFallback({ query, skeleton }: { query: QueryStatus; skeleton: ReactNode }) {
  return (
    <ScrollContent>
      {getErrorCode(query.error) === 'unreachable' ? (
        <ConnectionRequired query={query} />
      ) : (
        <QueryFallback query={query} skeleton={skeleton} />
      )}
    </ScrollContent>
  );
}
