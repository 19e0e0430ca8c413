import { MODEL_LABELS } from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useUser } from '../../auth/SessionProvider';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { IconLine } from '../../components/rows';
import { StackScreen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { StackProps } from '../../navigation/routes';
import { createModelNotes } from './modelNotes';

export function ModelNotesScreen({ route }: StackProps<'ModelNotes'>): ReactNode {
  const notes = createModelNotes(useUser().units);
  return (
    <StackScreen title="How this is worked out">
      <ScrollContent>
        <Notice
          tone="info"
          message="Rowrose supports your decision; the product label comes first. Risk runs from 0 to 1: a warning from 0.3, and critical above 0.6. These scales are ours, and have not been tested in the field."
        />
        {route.params.models.map((model) => (
          <Card key={model} title={MODEL_LABELS[model]}>
            <AppText>{notes[model].method}</AppText>
            <IconLine icon="alert-circle-outline" text={`Limits: ${notes[model].limits}`} />
            <IconLine icon="book-outline" text={`Source: ${notes[model].source}`} />
          </Card>
        ))}
      </ScrollContent>
    </StackScreen>
  );
}
