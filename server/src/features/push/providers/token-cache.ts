export interface IssuedToken {
  value: string;
  refreshAfterMs: number;
}

/** Caches a provider credential. Concurrent callers share one call to `issueToken`. */
export function createTokenCache(issueToken: () => Promise<IssuedToken>) {
  let cached: { value: string; refreshTime: number } | undefined;
  let pendingRefresh: Promise<string> | undefined;

  async function refreshToken(): Promise<string> {
    const { value, refreshAfterMs } = await issueToken();
    cached = { value, refreshTime: Date.now() + refreshAfterMs };
    return value;
  }

  return {
    async getToken(): Promise<string> {
      if (cached && Date.now() < cached.refreshTime) return cached.value;
      pendingRefresh ??= refreshToken().finally(() => (pendingRefresh = undefined));
      return pendingRefresh;
    },
    /** Ignores a token that is already replaced, so that many refusals cause one refresh. */
    invalidateToken(refusedToken: string): void {
      if (cached?.value === refusedToken) cached = undefined;
    },
  };
}
