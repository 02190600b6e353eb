import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { describeError } from '../../../api/errors';
import type { IncidentSummary } from '../../../api/generated/types.gen';
import { Button, type ButtonProps } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { IconRow } from '../../../components/IconRow';
import { ScrollContent } from '../../../components/ScrollContent';
import {
  buildRetryAction,
  useIsQueryOffline,
  type QueryStatus,
} from '../../../components/states/queryStatus';
import { Text } from '../../../components/Text';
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
      <IconRow icon={icon} tone={tone} style={styles.notice}>
        <Text color={colors.secondaryText}>{message}</Text>
      </IconRow>
      {action && <Button variant="tonal" isCompact {...action} />}
    </ScrollContent>
  );
}

interface IncidentSheetProps extends SheetPosition {
  query: QueryStatus & { currentData?: unknown };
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
  const isOffline = useIsQueryOffline(query);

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
        action={buildRetryAction(query)}
      />
    </DraggableSheet>
  );
}

const styles = StyleSheet.create({ notice: { paddingTop: 10 } });
