import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IncidentWindow } from '../../../api/generated/types.gen';
import { Banner } from '../../../components/Banner';
import { StaleDataBanner, useFetchTime } from '../../../components/states/QueryState';
import { formatCount } from '../../../format/text';
import type { ScreenProps } from '../../../navigation/routes';
import type { MapRegion } from '../../../services/map';
import { getIncidentListUrl } from '../../incidents/endpoints';
import { useLocation } from '../../location/useLocation';
import { IncidentMap } from '../components/IncidentMap';
import { IncidentSheet, type Notice } from '../components/IncidentSheet';
import { MapButtons, MapToolbar, TOOLBAR_HEIGHT } from '../components/MapControls';
import { selectListedIncidents } from '../listing';
import { fitRegion, getRegionAround } from '../regions';
import { useMapCamera } from '../useMapCamera';
import { useMapIncidents } from '../useMapIncidents';

const NEARBY_SPAN_KM = 120;
const COLLAPSED_SHEET_FRACTION = 0.25;
const MIN_SHEET_HEIGHT = 176;
const WINDOW_NAMES = { '24h': '24 hours', '7d': '7 days', '30d': '30 days' };

export function MapScreen({ route, navigation }: ScreenProps<'Map' | 'IncidentOnMap'>) {
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const { position, isUnavailable, retryPosition } = useLocation();
  const [timeWindow, setTimeWindow] = useState<IncidentWindow>('7d');
  const fetchTime = useFetchTime(getIncidentListUrl(timeWindow));
  const { query, incidents, focusedIncident } = useMapIncidents(
    timeWindow,
    route.params?.incidentId,
  );
  const { cameraRegion, moveCamera, cancelAutomaticMoves } = useMapCamera({
    focusedIncident,
    position,
    incidents,
  });
  const [visibleRegion, setVisibleRegion] = useState<MapRegion>();
  const [sheet, setSheet] = useState<{ isExpanded: boolean; selectedIds?: Set<string> }>({
    isExpanded: false,
  });

  const allIncidents = focusedIncident ? [focusedIncident, ...incidents] : incidents;
  const listing = selectListedIncidents(allIncidents, visibleRegion, sheet.selectedIds);
  const padding = {
    top: insets.top + TOOLBAR_HEIGHT,
    bottom: insets.bottom + Math.max(MIN_SHEET_HEIGHT, height * COLLAPSED_SHEET_FRACTION),
  };

  function openIncident(incidentId: string) {
    navigation.navigate('IncidentDetail', { incidentId });
  }

  function getEmptyNotice(): Notice {
    if (allIncidents.length > 0) {
      return {
        message: `${formatCount(allIncidents.length, 'incident')} elsewhere in the last ${WINDOW_NAMES[timeWindow]}.`,
        action: {
          label: 'Show incidents',
          onPress: () => moveCamera(fitRegion(allIncidents, NEARBY_SPAN_KM)),
        },
      };
    }
    return {
      message: `Nothing reported in the last ${WINDOW_NAMES[timeWindow]}.`,
      action:
        timeWindow === '30d'
          ? undefined
          : { label: 'Show the last 30 days', onPress: () => setTimeWindow('30d') },
    };
  }

  const staleDataBanner = <StaleDataBanner query={query} updatedAt={fetchTime} />;
  return (
    <View style={styles.screen}>
      <View
        aria-hidden={sheet.isExpanded}
        onTouchStart={cancelAutomaticMoves}
        style={StyleSheet.absoluteFill}
      >
        <IncidentMap
          incidents={incidents}
          focusedIncident={focusedIncident}
          userPosition={position}
          cameraRegion={cameraRegion}
          visibleRegion={visibleRegion ?? cameraRegion}
          padding={padding}
          onRegionChange={setVisibleRegion}
          onMoveCamera={moveCamera}
          onOpenIncident={openIncident}
          onSelectIncidents={(selectedIds) => setSheet({ isExpanded: true, selectedIds })}
        />
      </View>
      <MapToolbar
        leading={route.name === 'Map' ? 'menu' : 'back'}
        timeWindow={timeWindow}
        onTimeWindowChange={setTimeWindow}
      >
        {query.currentData && staleDataBanner}
        {isUnavailable && (
          <Banner
            tone="caution"
            icon="crosshairs-question"
            message="Location unavailable"
            action={{ label: 'Try again', onPress: retryPosition }}
          />
        )}
      </MapToolbar>
      {visibleRegion && !sheet.isExpanded && (
        <MapButtons
          sheetHeight={padding.bottom}
          onRecenter={position && (() => moveCamera(getRegionAround(position, NEARBY_SPAN_KM)))}
        />
      )}
      <IncidentSheet
        {...listing}
        query={query}
        banner={staleDataBanner}
        emptyNotice={getEmptyNotice()}
        collapsedHeight={padding.bottom}
        expandedHeight={height - padding.top}
        isExpanded={sheet.isExpanded}
        onExpandedChange={(isExpanded) =>
          setSheet(isExpanded ? { ...sheet, isExpanded } : { isExpanded })
        }
        onOpenIncident={openIncident}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
