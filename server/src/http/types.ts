import type { Request } from 'express';

interface OperationData {
  path?: unknown;
  query?: unknown;
  body?: unknown;
}

/** A request that has passed validation against the operation whose generated type is `Data`. */
export type ApiRequest<Data extends OperationData> = Request<
  NonNullable<Data['path']>,
  unknown,
  Data['body'],
  NonNullable<Data['query']>
>;
