import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { goBack } from '@/navigation/actions';
import type { ReactNode } from 'react';
import type { Policy } from './policies';

interface Props {
  policy: Policy;
  onBack?: () => void;
}

export function PolicyScreen({ policy, onBack = goBack }: Props): ReactNode {
  return (
    <Screen header={<ScreenHeader title={policy.title} onBack={onBack} />}>
      <ScrollContent>
        <AppText color="secondary">{policy.introduction}</AppText>
        {policy.sections.map(({ heading, paragraphs }) => (
          <Card key={heading}>
            <AppText role="heading" variant="header">
              {heading}
            </AppText>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph}>{paragraph}</AppText>
            ))}
          </Card>
        ))}
        <Button variant="outline" label="Done" onPress={onBack} />
      </ScrollContent>
    </Screen>
  );
}
