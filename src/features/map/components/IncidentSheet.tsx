import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { describeError, getErrorCode } from '../../../api/errors';
import type { IncidentSummary } from '../../../api/generated/types.gen';
import { Button, type ButtonProps } from '../../../components/Button';
import { IconTile, type IconName } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { ScrollContent } from '../../../components/ScrollContent';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../store/hooks';
import { useTheme, type Tone } from '../../../theme';
import { DraggableSheet, type SheetPosition } from './DraggableSheet';
import { IncidentRows, IncidentRowsSkeleton } from './IncidentRows';

export interface Notice {
  message: string;
  action?: ButtonProps;
}

function SheetNotice({ icon, tone, message, action }: Notice & { icon: IconName; tone: Tone }) {
  const { colors } = useTheme();
  return (
    <ScrollContent>
      <Row gap={12} style={styles.notice}>
        <IconTile name={icon} tone={tone} />
        <Column flex={1}>
          <Text color={colors.secondaryText}>{message}</Text>
        </Column>
      </Row>
      {action && <Button variant="tonal" isCompact {...action} />}
    </ScrollContent>
  );
}

interface IncidentSheetProps extends SheetPosition {
  query: {
    currentData?: unknown;
    error?: unknown;
    isFetching: boolean;
    refetch: () => PromiseLike<unknown>;
  };
  title: string;
  incidents: IncidentSummary[];
  emptyNotice: Notice;
  /** Repeated above the rows when the sheet is expanded, which covers the toolbar's copy. */
  banner: ReactElement;
  onOpenIncident: (incidentId: string) => void;
}

/** The list over the map, which also shows the map's loading, empty, error and offline states. */
export function IncidentSheet({
  query,
  title,
  incidents,
  emptyNotice,
  banner,
  onOpenIncident,
  ...position
}: IncidentSheetProps) {
  const isOnline = useIsOnline();

  if (query.currentData) {
    return (
      <DraggableSheet title={title} {...position}>
        {incidents.length === 0 ? (
          <SheetNotice icon="map-search-outline" tone="primary" {...emptyNotice} />
        ) : (
          <IncidentRows
            incidents={incidents}
            header={position.isExpanded ? banner : null}
            isScrollEnabled={position.isExpanded}
            onOpenIncident={onOpenIncident}
            onRefresh={query.refetch}
          />
        )}
      </DraggableSheet>
    );
  }
  if (!query.error) {
    return (
      <DraggableSheet title="Loading incidents…" {...position}>
        <IncidentRowsSkeleton />
      </DraggableSheet>
    );
  }

  const isOffline = !isOnline || getErrorCode(query.error) === 'unreachable';
  return (
    <DraggableSheet
      title={isOffline ? 'Not available offline' : "Couldn't load incidents"}
      {...position}
    >
      <SheetNotice
        icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
        tone={isOffline ? 'caution' : 'danger'}
        message={
          isOffline ? 'Connect to the internet to see incidents.' : describeError(query.error)
        }
        action={{
          label: 'Retry',
          icon: 'refresh',
          isBusy: query.isFetching,
          onPress: query.refetch,
        }}
      />
    </DraggableSheet>
  );
}

const styles = StyleSheet.create({ notice: { paddingTop: 10 } });
