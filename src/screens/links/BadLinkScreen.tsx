import type { ReactElement } from 'react';
import type { LinkError, ScreenProps } from '../shared/navigation/routes';
import { EmptyState } from '../shared/ui/EmptyState';
import { Screen } from '../shared/ui/Screen';

const MAX_SUBJECT_LENGTH = 40;

const RESEND_ADVICE = 'Ask the sender for a new one.';
const UPDATE_ADVICE = 'Check that the link is complete, or update the app.';

const EXPLANATIONS: Record<LinkError['kind'], (subject: string) => string> = {
  malformed: () => `It is damaged or cut short. ${RESEND_ADVICE}`,
  tooLong: () => `It is longer than any Wattglobe link. ${RESEND_ADVICE}`,
  conflict: () => `Its settings do not fit together. ${RESEND_ADVICE}`,
  unknownScreen: (subject) => `Wattglobe has no page “${subject}”. ${UPDATE_ADVICE}`,
  invalidValue: (subject) => `Wattglobe does not understand “${subject}”. ${UPDATE_ADVICE}`,
  notInDataset: (subject) =>
    `“${subject}” is not in your plant data. It may have been removed, or be newer: you can check for new data in Stats.`,
};

export function BadLinkScreen({ navigation, route }: ScreenProps<'BadLink'>): ReactElement {
  const { kind, subject = '' } = route.params.error;
  const shortSubject =
    subject.length > MAX_SUBJECT_LENGTH ? `${subject.slice(0, MAX_SUBJECT_LENGTH)}…` : subject;
  return (
    <Screen>
      <EmptyState
        icon="link-variant-off"
        title="This link cannot be opened"
        text={EXPLANATIONS[kind](shortSubject)}
        action={{ label: 'Close', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
