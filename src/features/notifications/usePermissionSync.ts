import { useEffect } from 'react';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/types';
import { permissionChanged } from './pushState';

function readPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(permissionChanged(await services.notifications.getPermission()));
  };
}

/** Reads the notification permission at launch and on each return to the app. */
export function usePermissionSync(): void {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(readPermission()), [dispatch]);
  useOnForeground(() => void dispatch(readPermission()));
}
