import { useState } from 'react';
import { selectIsPageSaved } from '../../../api/cacheIndex';
import type { Trip } from '../../../api/generated/types.gen';
import { Button } from '../../../components/Button';
import { useToast } from '../../../components/ToastProvider';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { DestinationReference } from '../../destinations/destination';
import { downloadPage, getPageUrl } from '../../destinations/offlinePages';
import { listTripCities, listTripCountryCodes } from '../trips';

function listTripPages(trip: Trip): DestinationReference[] {
  return [
    ...listTripCountryCodes([trip]).map((id) => ({ kind: 'country', id }) as const),
    ...listTripCities(trip).map(({ id }) => ({ kind: 'city', id }) as const),
  ];
}

export function SaveTripAction({ trip }: { trip: Trip }) {
  const dispatch = useAppDispatch();
  const { showSuccess, showError } = useToast();
  const [currentPageIndex, setCurrentPageIndex] = useState<number | null>(null);
  const pages = listTripPages(trip);
  const isSaved = useAppSelector((state) =>
    pages.every((page) => selectIsPageSaved(state, getPageUrl(page))),
  );

  async function downloadPages() {
    for (const [index, page] of pages.entries()) {
      setCurrentPageIndex(index);
      const { errorMessage } = await dispatch(downloadPage(page));
      if (errorMessage) return showError(`Saved ${index} of ${pages.length} pages`, errorMessage);
    }
    showSuccess(
      'Trip saved for offline',
      `Its ${pages.length} country and city pages open without a signal.`,
    );
  }

  async function saveTrip() {
    await downloadPages();
    setCurrentPageIndex(null);
  }

  if (isSaved)
    return (
      <Button
        variant="success"
        isCompact
        isFlexible
        icon="check-circle-outline"
        label="Saved offline"
      />
    );
  const isBusy = currentPageIndex !== null;
  return (
    <Button
      variant="tonal"
      isCompact
      isFlexible
      icon="download-outline"
      label={isBusy ? `Saving ${currentPageIndex + 1} of ${pages.length}` : 'Save for offline'}
      isBusy={isBusy}
      onPress={saveTrip}
    />
  );
}
