import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, type ScrollView } from 'react-native';
import { ScrollContent } from '../../../components/ScrollContent';
import { ConflictCard, type ConflictCardProps } from './ConflictCard';

interface FormContentProps<Values> extends Omit<ConflictCardProps<Values>, 'conflict'> {
  conflict: ConflictCardProps<Values>['conflict'] | undefined;
  children: ReactNode;
}

/** A form's scrolling column. Each new `conflict` shows at its top, and scrolls it there. */
export function FormContent<Values extends object>({
  form,
  conflict,
  fields,
  children,
}: FormContentProps<Values>) {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (!conflict) return;
    scrollRef.current?.scrollTo({ y: 0 });
    AccessibilityInfo.announceForAccessibility(conflict.title);
  }, [conflict]);

  return (
    <ScrollContent ref={scrollRef}>
      {conflict && <ConflictCard form={form} conflict={conflict} fields={fields} />}
      {children}
    </ScrollContent>
  );
}
