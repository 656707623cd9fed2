import type { ReactElement } from 'react';
import { View } from 'react-native';

import appConfig from '@/app.json';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { MessageView } from '@/components/common/MessageView';
import { Screen } from '@/components/common/Screen';

import type { StackScreenProps } from '../navigation/routes';

const SECTIONS = [
  {
    title: 'What Fennlo is',
    paragraphs: [
      'Fennlo is listening practice and record keeping. It gives no diagnosis, norm or age equivalent, and claims no treatment effect.',
      'No clinician has reviewed the curriculum. The voice is synthetic.',
    ],
  },
  {
    title: 'Privacy',
    paragraphs: [
      'Students, notes and results stay on this device. They leave it only in a report or a backup that you send yourself.',
      'There are no accounts and no ads. Our server only delivers audio.',
      'If Fennlo crashes or cannot play a clip, it may send Sentry the kind of error, where in the code it happened and which clip it was. It never sends names, notes or results.',
    ],
  },
  {
    title: 'Credits',
    paragraphs: [
      'Some animal, food and tree pictures: Fluent Emoji, © Microsoft Corporation, MIT License.',
      'Icons: Ionicons, © Ionic, MIT License.',
      'Typeface: Roboto, © The Roboto Project Authors, SIL Open Font License.',
      'Voice: Flite, by Carnegie Mellon University.',
    ],
  },
];

export function AboutScreen({ navigation }: StackScreenProps<'About'>): ReactElement {
  return (
    <Screen title="About" onBack={navigation.goBack}>
      {/* The wrapper keeps MessageView from growing into a tablet's spare height. */}
      <View>
        <MessageView title="Fennlo" message={`Version ${appConfig.expo.version}`} />
      </View>
      {SECTIONS.map(({ title, paragraphs }) => (
        <Card key={title} title={title}>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
