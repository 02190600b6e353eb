import type { Permission } from '../../src/services/permission';

/** A test sets `permission.status`, and `permission.answer` for the system prompt. */
export function createFakePermissionService() {
  const permission: Record<'status' | 'answer', Permission['status']> = {
    status: 'undetermined',
    answer: 'granted',
  };
  const getPermission = async () => ({
    status: permission.status,
    canAskAgain: permission.status !== 'denied',
  });

  return {
    permission,
    getPermission,
    requestPermission: jest.fn(() => {
      if (permission.status === 'undetermined') permission.status = permission.answer;
      return getPermission();
    }),
  };
}
