import { api } from '../../api/api';
import type { DeviceRegistration, TestPushResult } from '../../api/generated/types.gen';
import { vTestPushResult } from '../../api/generated/valibot.gen';

export const { useRegisterDeviceMutation, useSendTestPushMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    registerDevice: build.mutation<null, DeviceRegistration>({
      query: (device) => ({ method: 'PUT', url: '/push-token', data: device }),
    }),
    sendTestPush: build.mutation<TestPushResult, void>({
      query: () => ({ method: 'POST', url: '/push-test', schema: vTestPushResult }),
    }),
  }),
});
