import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { radii, useTheme } from '../../../theme';

/** A SegmentedControl for a card or a sheet, whose colour hides the control's own track. */
export function OutlinedSegments<Value extends string>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
) {
  const { colors } = useTheme();
  return (
    <View style={[styles.outline, { borderColor: colors.divider }]}>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ outline: { borderWidth: 1, borderRadius: radii.control + 3 } });
