import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Header } from '../../../components/Header';
import type { IconName } from '../../../components/Icon';
import { IconRow } from '../../../components/IconRow';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { Text } from '../../../components/Text';

/** The frame of the screens that open from Sign-in. */
export function AuthFormLayout({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Screen header={<Header leading="back" title={title} />}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

export function AuthFormIntro({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Card>
      <IconRow icon={icon}>
        <Text>{text}</Text>
      </IconRow>
    </Card>
  );
}
