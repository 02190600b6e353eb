import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Country } from '../../../api/generated/types.gen';
import { Chevron, Icon } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { RiskChip } from '../../../components/RiskChip';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { describeLevel } from '../../../format/levels';
import { radii, spacing, useTheme } from '../../../theme';
import { createCityDestination } from '../destination';
import { useOpenDestination } from '../useOpenDestination';
import { SearchableList } from './SearchableList';

const MAX_TILE_COUNT = 6;

/** A country's main cities as tiles. If there are more, a first tile opens them all in a sheet. */
export function CityStrip({ country }: { country: Country }) {
  const { colors } = useTheme();
  const openDestination = useOpenDestination();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const cities = country.cities.map((city) => createCityDestination(city, country));
  const tileStyle = [styles.tile, { backgroundColor: colors.surface }];

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.tiles}
      >
        {cities.length > MAX_TILE_COUNT && (
          <Touchable
            hasRipple
            onPress={() => setIsSheetOpen(true)}
            style={[tileStyle, styles.searchTile]}
          >
            <Icon name="magnify" size={24} color={colors.primary} />
            <Text variant="metadataStrong" color={colors.primary}>
              All {cities.length} cities
            </Text>
          </Touchable>
        )}
        {cities.slice(0, MAX_TILE_COUNT).map((city) => (
          <Touchable
            hasRipple
            key={city.id}
            aria-label={`${city.name}. ${describeLevel(city.riskLevel)}`}
            onPress={() => openDestination(city)}
            style={[tileStyle, styles.cityTile]}
          >
            <Column gap={4} align="flex-start">
              <Text variant="bodyStrong">{city.name}</Text>
              <RiskChip level={city.riskLevel} />
            </Column>
            <Chevron />
          </Touchable>
        ))}
      </ScrollView>
      {isSheetOpen && (
        <Sheet title={country.name} isFullHeight onClose={() => setIsSheetOpen(false)}>
          <SearchableList
            searchLabel="Search cities"
            destinations={cities}
            onSelect={(city) => {
              setIsSheetOpen(false);
              openDestination(city);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  tiles: { flexGrow: 1, paddingHorizontal: spacing.gutter, gap: 8 },
  tile: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 12,
    gap: 4,
    borderRadius: radii.card,
    alignItems: 'center',
  },
  cityTile: { paddingRight: 10, flexDirection: 'row', justifyContent: 'space-between' },
  searchTile: { justifyContent: 'center' },
});
