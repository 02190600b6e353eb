export interface PushGateway {
  close(): Promise<void>;
}
