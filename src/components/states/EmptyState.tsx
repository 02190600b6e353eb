import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { Button, type ButtonProps } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.circle,
          { backgroundColor: colors.surface, borderColor: colors.primaryHalo },
        ]}
      >
        <Icon name={icon} size={48} color={colors.primary} />
      </View>
      <Text role="heading" variant="sheetTitle" align="center" style={styles.text}>
        {title}
      </Text>
      <Text color={colors.secondaryText} align="center" style={styles.text}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    padding: 16,
    paddingTop: 32,
    paddingBottom: 96,
  },
  circle: {
    width: 140,
    height: 140,
    marginBottom: 10,
    borderRadius: 70,
    borderWidth: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { maxWidth: 280 },
  action: { marginTop: 12, paddingHorizontal: 28 },
});
