export function createRecordingPushGateway() {
  return { reset() {}, async close() {} };
}
