import { Banner, ErrorBanner } from '../../../components/Banner';
import { useIsOnline } from '../../../store/hooks';
import { describeSaveError } from '../notices';

interface SubmitStatusProps {
  error: unknown;
  /** The labels of the fields that failed validation, which may be scrolled out of view. */
  invalidLabels?: string[];
}

/** Stands above a submit button and says what is in its way, if anything. */
export function SubmitStatus({ error, invalidLabels = [] }: SubmitStatusProps) {
  const isOnline = useIsOnline();
  if (invalidLabels.length > 0)
    return <ErrorBanner message={`Check ${invalidLabels.join(', ').toLowerCase()}.`} />;
  if (!isOnline)
    return (
      <Banner
        tone="caution"
        icon="cloud-off-outline"
        message="Connection required. You can keep writing."
      />
    );
  return error ? <ErrorBanner message={describeSaveError(error)} /> : null;
}
