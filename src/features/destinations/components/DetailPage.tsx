import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import type { City, Country } from '../../../api/generated/types.gen';
import { Header } from '../../../components/Header';
import { Column, Row } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { StaleDataBanner } from '../../../components/states/QueryState';
import type { QueryStatus } from '../../../components/states/queryStatus';
import { Text } from '../../../components/Text';
import { describeLevel } from '../../../format/levels';
import { COMPACT_MAX_FONT_SCALE, useTheme } from '../../../theme';
import type { DestinationReference } from '../destination';
import { SavePageButton } from './SavePageButton';

/** The scroll offset at which the name in the LevelCard has left the screen. */
const NAME_HIDDEN_OFFSET = 60;

function CompactTitle({ content }: { content: Country | City }) {
  const levelColors = useTheme().getLevelColors(content.riskLevel);
  return (
    <Column>
      <Text variant="cardTitle" numberOfLines={1} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {content.name}
      </Text>
      <Row gap={6}>
        <View style={[styles.levelDot, { backgroundColor: levelColors.solid }]} />
        <Text
          variant="metadataStrong"
          color={levelColors.text}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {describeLevel(content.riskLevel)}
        </Text>
      </Row>
    </Column>
  );
}

interface DetailPageProps {
  page: DestinationReference;
  content: Country | City;
  query: QueryStatus;
  /** Without a LevelCard, the header always shows the name and level. */
  hasLevelCard: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The frame of a country's tab or a city's page. */
export function DetailPage({
  page,
  content,
  query,
  hasLevelCard,
  scrollRef,
  children,
}: DetailPageProps) {
  const [isScrolled, setIsScrolled] = useState(false);

  const title = (isScrolled || !hasLevelCard) && <CompactTitle content={content} />;

  return (
    <Screen
      header={
        <Header
          leading="back"
          title={title}
          trailing={<SavePageButton page={page} name={content.name} />}
        />
      }
    >
      <ScrollContent
        ref={scrollRef}
        onRefresh={query.refetch}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > NAME_HIDDEN_OFFSET)
        }
      >
        <StaleDataBanner query={query} updatedAt={content.updatedAt} />
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ levelDot: { width: 10, height: 10, borderRadius: 5 } });
