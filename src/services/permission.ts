export interface Permission {
  status: 'undetermined' | 'granted' | 'denied';
  /** False once only the system settings can grant it. */
  canAskAgain: boolean;
}

export interface PermissionService {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
}
