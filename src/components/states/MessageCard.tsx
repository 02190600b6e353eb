import type { StyleProp, ViewStyle } from 'react-native';
import { describeError, isUnreachable } from '../../api/errors';
import type { Tone } from '../../theme';
import { Button, type ButtonProps } from '../Button';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconRow } from '../IconRow';
import { Column } from '../Layout';
import { Text } from '../Text';
import { buildRetryAction, type QueryStatus } from './queryStatus';

export interface MessageCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
  isHero?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The empty or failed state of one part of a screen, where EmptyState would hide the other parts. */
export function MessageCard({
  icon,
  tone,
  title,
  message,
  action,
  isHero,
  style,
}: MessageCardProps) {
  return (
    <Card isHero={isHero} style={style}>
      <IconRow icon={icon} tone={tone} align="flex-start">
        <Column gap={2}>
          <Text role="heading" variant={isHero ? 'cardTitle' : 'bodyStrong'}>
            {title}
          </Text>
          <Text variant="metadata">{message}</Text>
        </Column>
      </IconRow>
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
      action={buildRetryAction(query)}
      {...props}
    />
  );
}
