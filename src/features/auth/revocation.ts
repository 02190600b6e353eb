import type { TokenStorage } from '../../services/DeviceServices';
import type { AppThunk } from '../../store/types';

async function readQueue(tokenStorage: TokenStorage): Promise<string[]> {
  return (await tokenStorage.getItem('tokensToRevoke'))?.split(' ') ?? [];
}

function writeQueue(tokenStorage: TokenStorage, tokens: string[]): Promise<void> {
  return tokens.length > 0
    ? tokenStorage.setItem('tokensToRevoke', tokens.join(' '))
    : tokenStorage.removeItem('tokensToRevoke');
}

/** Keeps a signed-out token until the server has revoked it, which also stops its pushes. */
export function queueRevocation(token: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services: { tokenStorage } }) => {
    await writeQueue(tokenStorage, [...(await readQueue(tokenStorage)), token]);
  };
}

export function sendQueuedRevocations(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { apiClient, services: { tokenStorage } }) => {
    // A locked keychain postpones the queue until the next foreground.
    const tokens = await readQueue(tokenStorage).catch(() => []);
    for (const token of tokens) {
      const result = await apiClient.sendRequest({ method: 'POST', url: '/auth/logout' }, token);
      if ('error' in result) return;
      const queue = await readQueue(tokenStorage);
      await writeQueue(
        tokenStorage,
        queue.filter((queuedToken) => queuedToken !== token),
      );
    }
  };
}
