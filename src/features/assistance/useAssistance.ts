import { useToast } from '../../components/ToastProvider';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useAccount } from '../account/AccountProvider';

export const CONTACT_ADMINISTRATOR_MESSAGE = 'Contact your administrator';

export function useAssistance() {
  const { assistancePhone } = useAccount().organisation;
  const { dialNumber } = useOpenLink();
  const { showError } = useToast();

  async function callAssistance(): Promise<void> {
    if (assistancePhone) await dialNumber(assistancePhone);
    else {
      showError(
        'Your organisation has no assistance number yet',
        'In an emergency, call the local emergency services.',
      );
    }
  }

  return { hasNumber: Boolean(assistancePhone), callAssistance };
}
