import type { Permission } from '../../src/services/permission';

/** The user grants the system's prompt. A test changes `permission.status` as the settings would. */
export function createFakePermissionService() {
  const permission: Pick<Permission, 'status'> = { status: 'undetermined' };
  const getPermission = async () => ({
    status: permission.status,
    canAskAgain: permission.status !== 'denied',
  });

  return {
    permission,
    getPermission,
    requestPermission: jest.fn(() => {
      if (permission.status === 'undetermined') permission.status = 'granted';
      return getPermission();
    }),
  };
}
