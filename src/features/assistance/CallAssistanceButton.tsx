import { Button, type ButtonProps } from '../../components/Button';
import { useAccount } from '../account/AccountProvider';
import { CONTACT_ADMINISTRATOR_MESSAGE, useAssistance } from './useAssistance';

/** Renders nothing without the assistance entitlement. */
export function CallAssistanceButton({ style }: Pick<ButtonProps, 'style'>) {
  const { entitlements } = useAccount();
  const { hasNumber, callAssistance } = useAssistance();

  if (!entitlements.assistance) return null;
  return (
    <Button
      label={hasNumber ? 'Call assistance' : CONTACT_ADMINISTRATOR_MESSAGE}
      icon={hasNumber ? 'phone-in-talk' : 'phone-off'}
      variant={hasNumber ? 'emergency' : 'danger'}
      onPress={callAssistance}
      style={style}
    />
  );
}
