import { useConfirm } from '../components/ConfirmProvider';
import { useToast } from '../components/ToastProvider';
import { useServices } from '../services/DeviceServices';

const TEL_SCHEME = /^tel:/i;
const WEB_OR_MAIL_SCHEME = /^(https:\/\/|mailto:)/i;
const NUMBER_SEPARATORS = /[\s().-]/g;

export function useOpenLink() {
  const { links } = useServices();
  const { showError } = useToast();
  const requestConfirmation = useConfirm();

  async function dialNumber(number: string): Promise<void> {
    try {
      await links.openUrl(`tel:${number.replace(NUMBER_SEPARATORS, '')}`);
    } catch {
      // Unlike a toast, a sheet stays while the user copies the number to another phone.
      const shouldRetry = await requestConfirmation({
        title: "Couldn't start the call",
        message: `Dial ${number} from any phone.`,
        confirmLabel: 'Try again',
        cancelLabel: 'Close',
      });
      if (shouldRetry) await dialNumber(number);
    }
  }

  /** Opens only https, tel and mailto links, since content comes from outside sources. */
  async function openLink(url: string): Promise<void> {
    if (TEL_SCHEME.test(url)) return dialNumber(url.replace(TEL_SCHEME, ''));

    const reportFailure = () => showError("Couldn't open the link", url);
    if (WEB_OR_MAIL_SCHEME.test(url)) await links.openUrl(url).catch(reportFailure);
    else reportFailure();
  }

  return { openLink, dialNumber };
}
