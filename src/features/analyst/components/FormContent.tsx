import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, type ScrollView } from 'react-native';
import { ScrollContent } from '../../../components/ScrollContent';
import type { Notice } from '../notices';

/** A form's scrolling column. It returns to the top, where the ConflictCard is, for each new `notice`. */
export function FormContent({
  notice,
  children,
}: {
  notice: Notice | undefined;
  children: ReactNode;
}) {
  const scrollView = useRef<ScrollView>(null);
  useEffect(() => {
    if (!notice) return;
    scrollView.current?.scrollTo({ y: 0 });
    AccessibilityInfo.announceForAccessibility(notice.title);
  }, [notice]);
  return <ScrollContent ref={scrollView}>{children}</ScrollContent>;
}
