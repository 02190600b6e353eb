import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import type { IncidentWindow } from '../../api/generated/types.gen';
import { useGetIncidentQuery, useListIncidentsQuery } from '../incidents/endpoints';
import { sortBySeverity } from '../incidents/severity';

/** The window's incidents, most severe first, and apart from them the focused one, whatever its age. */
export function useMapIncidents(timeWindow: IncidentWindow, focusedIncidentId: string | undefined) {
  const query = useListIncidentsQuery(timeWindow);
  const { data: focusedIncident } = useGetIncidentQuery(focusedIncidentId ?? skipToken, {
    refetchOnMountOrArgChange: false,
  });

  const items = query.currentData?.items;
  const incidents = useMemo(
    () => sortBySeverity(items?.filter(({ id }) => id !== focusedIncident?.id) ?? []),
    [items, focusedIncident],
  );
  return { query, incidents, focusedIncident };
}
