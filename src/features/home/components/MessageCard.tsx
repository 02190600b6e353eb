import { describeError, isUnreachable } from '../../../api/errors';
import { Button, type ButtonProps } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile, type IconName } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import type { QueryStatus } from '../../../components/states/QueryState';
import { Text } from '../../../components/Text';
import type { Tone } from '../../../theme';

export interface MessageCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
  isHero?: boolean;
}

/** The empty or failed state of one part of Home. EmptyState would push the other parts off screen. */
export function MessageCard({ icon, tone, title, message, action, isHero }: MessageCardProps) {
  return (
    <Card isHero={isHero}>
      <Row gap={12} align="flex-start">
        <IconTile name={icon} tone={tone} />
        <Column flex={1} gap={2}>
          <Text variant={isHero ? 'cardTitle' : 'bodyStrong'}>{title}</Text>
          <Text variant="metadata">{message}</Text>
        </Column>
      </Row>
      {action && <Button variant="tonal" isCompact {...action} />}
    </Card>
  );
}

interface QueryErrorCardProps extends Pick<MessageCardProps, 'title' | 'isHero'> {
  query: QueryStatus;
}

export function QueryErrorCard({ query, ...props }: QueryErrorCardProps) {
  return (
    <MessageCard
      icon={isUnreachable(query.error) ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone="caution"
      message={describeError(query.error)}
      action={{ label: 'Retry', icon: 'refresh', isBusy: query.isFetching, onPress: query.refetch }}
      {...props}
    />
  );
}
