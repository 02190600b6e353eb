import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '../../../components/BrandMark';
import { GlobeBackdrop } from '../../../components/GlobeBackdrop';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { radii, spacing, useTheme } from '../../../theme';

/** Below this height, as on a small phone with its keyboard open, only the form shows. */
const MIN_FULL_LAYOUT_HEIGHT = 480;

/** The globe takes the height that the form and the keyboard leave. */
export function SignInLayout({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isCompact, setIsCompact] = useState(false);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {isFocused && <StatusBar style="light" />}
      <View
        onLayout={({ nativeEvent }) =>
          setIsCompact(nativeEvent.layout.height - insets.top < MIN_FULL_LAYOUT_HEIGHT)
        }
        style={styles.fill}
      >
        <View style={[styles.hero, { paddingTop: insets.top }]}>
          <GlobeBackdrop placement="bottom" />
          {!isCompact && (
            <Row gap={12} style={styles.brand}>
              <BrandMark />
              <Text variant="pageTitle" color={colors.onBrand}>
                Farwatch
              </Text>
            </Row>
          )}
        </View>

        <View style={[styles.sheet, { backgroundColor: colors.background }]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.content,
              isCompact && styles.compactContent,
              { paddingBottom: insets.bottom + spacing.gutter },
            ]}
          >
            {!isCompact && (
              <View>
                <Text role="heading" variant="pageTitle">
                  Welcome back
                </Text>
                <Text color={colors.secondaryText}>Sign in with your work account.</Text>
              </View>
            )}
            {children}
          </ScrollView>
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hero: { flexGrow: 1, paddingBottom: radii.sheet, marginBottom: -radii.sheet },
  brand: { paddingHorizontal: 22, paddingVertical: 16 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  content: { paddingHorizontal: 22, paddingTop: 24, gap: 14 },
  compactContent: { paddingTop: 14, gap: 6 },
});
