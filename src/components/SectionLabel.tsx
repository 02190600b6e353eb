import { StyleSheet } from 'react-native';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text role="heading" variant="sectionLabel" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { paddingTop: 6, paddingHorizontal: 4 } });
