import { Banner } from '../../../components/Banner';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { describeDraftAge } from '../timing';

interface WaitingDraftBannerProps {
  subject: string;
  createdAt: string;
  onReview?: () => void;
}

export function WaitingDraftBanner({ subject, createdAt, onReview }: WaitingDraftBannerProps) {
  const { text, tone } = describeDraftAge(createdAt, useCurrentTime());
  return (
    <Banner
      tone={tone}
      icon="timer-outline"
      message={`${subject} has waited ${text}.`}
      action={onReview && { label: 'Review', onPress: onReview }}
    />
  );
}
