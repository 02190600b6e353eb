import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../../components/Button';
import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { MIN_TOUCH_SIZE, radii, useTheme } from '../../../theme';

export function TripAction(props: ButtonProps) {
  return <Button variant="tonal" isCompact style={styles.action} {...props} />;
}

/** Takes the position of a TripAction that has nothing left to do. */
export function CompletedAction({ icon, label }: { icon: IconName; label: string }) {
  const { fill, text } = useTheme().tones.success;
  return (
    <Row justify="center" style={[styles.action, styles.completed, { backgroundColor: fill }]}>
      <Icon name={icon} size={18} color={text} />
      <Text variant="bodyStrong" color={text} style={styles.completedLabel}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, maxWidth: '100%' },
  completed: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 12, borderRadius: radii.control },
  completedLabel: { flexShrink: 1, fontSize: 14 },
});
