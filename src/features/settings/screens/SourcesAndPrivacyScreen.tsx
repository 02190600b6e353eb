import { StyleSheet } from 'react-native';
import { Card, ListCard } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { Icon } from '../../../components/Icon';
import { IconRow } from '../../../components/IconRow';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { RiskChip } from '../../../components/RiskChip';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionLabel } from '../../../components/SectionLabel';
import { Text } from '../../../components/Text';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { spacing, useTheme } from '../../../theme';
import {
  DATA_CREDITS,
  GUIDE_STATEMENTS,
  LEVEL_EXCEPTIONS,
  LEVEL_INTRODUCTION,
  LEVEL_RULES,
  LOCATION_STATEMENTS,
  type Statement,
} from '../sourcesAndPrivacy';

function StatementCard({ statements }: { statements: Statement[] }) {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      {statements.map(({ icon, title, text }) => (
        <IconRow key={title} icon={icon} align="flex-start">
          <Text variant="bodyStrong">{title}</Text>
          <Text color={colors.secondaryText}>{text}</Text>
        </IconRow>
      ))}
    </Card>
  );
}

function LevelRuleCard() {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <Text>{LEVEL_INTRODUCTION}</Text>
      {LEVEL_RULES.map(({ level, text }) => (
        <Row key={level}>
          <Row style={styles.levelColumn}>
            <RiskChip level={level} />
          </Row>
          <Column flex={1}>
            <Text variant="metadata" color={colors.text}>
              {text}
            </Text>
          </Column>
        </Row>
      ))}
      <Text>{LEVEL_EXCEPTIONS}</Text>
    </Card>
  );
}

function CreditList() {
  const { colors } = useTheme();
  const { openLink } = useOpenLink();
  return (
    <ListCard>
      {DATA_CREDITS.map(({ name, description, url }) => (
        <ListRow
          key={name}
          title={name}
          subtitle={description}
          trailing={<Icon name="open-in-new" size={18} color={colors.outline} />}
          onPress={() => openLink(url)}
        />
      ))}
    </ListCard>
  );
}

export function SourcesAndPrivacyScreen() {
  return (
    <Screen header={<Header leading="back" title="Sources and privacy" />}>
      <ScrollContent>
        <SectionLabel>Your location</SectionLabel>
        <StatementCard statements={LOCATION_STATEMENTS} />
        <SectionLabel>How levels are set</SectionLabel>
        <LevelRuleCard />
        <SectionLabel>Who writes the guides</SectionLabel>
        <StatementCard statements={GUIDE_STATEMENTS} />
        <SectionLabel>Data credits</SectionLabel>
        <CreditList />
        <Text variant="metadata" align="center">
          None of these sources endorses Farwatch.
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.gutter }, levelColumn: { minWidth: 108 } });
