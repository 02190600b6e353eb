import { pageSaveChanged, selectIsPageSaved } from '../../../api/cacheIndex';
import { IconButton } from '../../../components/IconButton';
import { useToast } from '../../../components/ToastProvider';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useTheme } from '../../../theme';
import type { DestinationReference } from '../destination';
import { getPageUrl, markPageSaved, NO_SPACE_MESSAGE } from '../offlinePages';

export function SavePageButton({ page, name }: { page: DestinationReference; name: string }) {
  const { tones } = useTheme();
  const dispatch = useAppDispatch();
  const { showSuccess, showError } = useToast();
  const url = getPageUrl(page);
  const isSaved = useAppSelector((state) => selectIsPageSaved(state, url));

  function savePage() {
    if (dispatch(markPageSaved(page))) showSuccess(`${name} saved for offline`);
    else showError(`Couldn't save ${name}`, NO_SPACE_MESSAGE);
  }

  function removePage() {
    dispatch(pageSaveChanged({ url, isSaved: false }));
    showSuccess(`${name} removed from saved pages`);
  }

  return isSaved ? (
    <IconButton
      icon="check-circle"
      label="Remove from saved pages"
      color={tones.success.text}
      onPress={removePage}
    />
  ) : (
    <IconButton icon="download-outline" label="Save for offline" onPress={savePage} />
  );
}
