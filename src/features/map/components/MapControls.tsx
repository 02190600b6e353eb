import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IncidentWindow } from '../../../api/generated/types.gen';
import { vIncidentWindow } from '../../../api/generated/valibot.gen';
import { NavigationButton } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { spacing, useTheme } from '../../../theme';
import { LegendSheet } from './LegendSheet';

/** The toolbar's row with its margins, below the top inset. */
export const TOOLBAR_HEIGHT = 70;
/** Kept free above the sheet for the map provider's logo and legal link. */
const LEGAL_LABEL_HEIGHT = 28;

const WINDOW_OPTIONS = vIncidentWindow.options.map((value) => ({ value, label: value }));

interface MapToolbarProps {
  leading: 'menu' | 'back';
  timeWindow: IncidentWindow;
  onTimeWindowChange: (timeWindow: IncidentWindow) => void;
  /** Banners, shown under the row. */
  children: ReactNode;
}

export function MapToolbar({ leading, timeWindow, onTimeWindowChange, children }: MapToolbarProps) {
  const insets = useSafeAreaInsets();
  return (
    <Column gap={spacing.cardGap} style={[styles.toolbar, { top: insets.top + 8 }]}>
      <Row gap={12}>
        <NavigationButton kind={leading} isFloating />
        <SegmentedControl
          variant="floating"
          options={WINDOW_OPTIONS}
          value={timeWindow}
          onChange={onTimeWindowChange}
        />
      </Row>
      {children}
    </Column>
  );
}

interface MapButtonsProps {
  sheetHeight: number;
  /** Omit it to hide the recentre button. */
  onRecenter?: () => void;
}

export function MapButtons({ sheetHeight, onRecenter }: MapButtonsProps) {
  const { colors } = useTheme();
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  return (
    <>
      <Column gap={8} style={[styles.buttons, { bottom: sheetHeight + LEGAL_LABEL_HEIGHT }]}>
        <IconButton
          icon="format-list-bulleted"
          label="Map legend"
          isFloating
          onPress={() => setIsLegendOpen(true)}
        />
        {onRecenter && (
          <IconButton
            icon="crosshairs-gps"
            label="Centre on my location"
            color={colors.primary}
            isFloating
            onPress={onRecenter}
          />
        )}
      </Column>
      {isLegendOpen && <LegendSheet onClose={() => setIsLegendOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  buttons: { position: 'absolute', right: spacing.gutter },
});
