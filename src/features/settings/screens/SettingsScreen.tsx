import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { useConfirm } from '../../../components/ConfirmProvider';
import { Header } from '../../../components/Header';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionLabel } from '../../../components/SectionLabel';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { signOut } from '../../auth/session';
import { AccountCard } from '../components/AccountCard';
import { DeliveryWarning } from '../components/DeliveryWarning';
import { LocationPermissionRow, NotificationPermissionRow } from '../components/PermissionRows';
import { PushToggleRow } from '../components/PushToggleRow';
import { TestAlertRow } from '../components/TestAlertRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: 'This phone will stop getting alerts, and pages saved for offline will be removed.',
      confirmLabel: 'Yes, sign out',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(signOut());
  }

  return (
    <Screen header={<Header leading="menu" title="Settings" />}>
      <ScrollContent>
        <AccountCard />
        <DeliveryWarning />

        <SectionLabel>Alerts</SectionLabel>
        <ListCard>
          <PushToggleRow />
          <TestAlertRow />
        </ListCard>

        <SectionLabel>Permissions</SectionLabel>
        <ListCard>
          <NotificationPermissionRow />
          <LocationPermissionRow />
        </ListCard>

        <SectionLabel>About</SectionLabel>
        <ListCard>
          <ListRow
            title="Sources and privacy"
            leading={<IconTile name="information-outline" tone="neutral" />}
            onPress={() => navigation.navigate('SourcesAndPrivacy')}
          />
        </ListCard>

        <Button label="Sign out" icon="logout" variant="danger" onPress={confirmSignOut} />
      </ScrollContent>
    </Screen>
  );
}
