import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { usePreviewProfileQuery } from './endpoints';
import { buildCriteria, isAreaChosen, type ProfileFormValues } from './profileForm';

/** A drag of the radius slider sends one request, not one for each stop. */
const DEBOUNCE_MS = 250;

/** How many recent incidents the form's profile would have matched. Never a count for other values. */
export function useMatchCount(values: ProfileFormValues): number | 'loading' | 'unknown' {
  const [debouncedValues, setDebouncedValues] = useState(values);
  const isDebouncing = !shallowEqual(buildCriteria(values), buildCriteria(debouncedValues));
  useEffect(() => {
    if (!isDebouncing) return;
    const timer = setTimeout(() => setDebouncedValues(values), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [isDebouncing, values]);

  const { currentData, isFetching } = usePreviewProfileQuery(
    isAreaChosen(debouncedValues) ? buildCriteria(debouncedValues) : skipToken,
  );
  if (!isAreaChosen(values)) return 'unknown';
  if (isDebouncing || (isFetching && !currentData)) return 'loading';
  return currentData?.matchCount ?? 'unknown';
}
