import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { COMPACT_MAX_FONT_SCALE, radii, spacing, useTheme } from '../../../theme';

interface SwipeToDeleteProps {
  itemName: string;
  onDelete: () => void;
  children: ReactNode;
}

/** Reveals a Delete button on a swipe to the left. `children` must offer the same accessibility action. */
export function SwipeToDelete({ itemName, onDelete, children }: SwipeToDeleteProps) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function renderDeleteButton(
    _progress: unknown,
    _translation: unknown,
    swipeable: SwipeableMethods,
  ) {
    return (
      <Touchable
        aria-label={`Delete ${itemName}`}
        aria-hidden={!isOpen}
        disabled={!isOpen}
        onPress={() => {
          swipeable.close();
          onDelete();
        }}
        style={[styles.button, { backgroundColor: colors.emergency }]}
      >
        <Icon name="trash-can-outline" color={colors.onEmergency} />
        <Text
          variant="metadataStrong"
          color={colors.onEmergency}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          Delete
        </Text>
      </Touchable>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      // A swipe to the right on a closed row belongs to the side panel.
      dragOffsetFromLeftEdge={isOpen ? undefined : Number.MAX_SAFE_INTEGER}
      containerStyle={styles.container}
      renderRightActions={renderDeleteButton}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  button: {
    width: 88,
    marginLeft: spacing.cardGap,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
});
