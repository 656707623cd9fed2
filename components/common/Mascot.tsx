import type { ReactElement } from 'react';
import { View } from 'react-native';

import Celebrating from '@/assets/images/mascot/celebrating.svg';
import Encouraging from '@/assets/images/mascot/encouraging.svg';
import Greeting from '@/assets/images/mascot/greeting.svg';
import Listening from '@/assets/images/mascot/listening.svg';
import Pointing from '@/assets/images/mascot/pointing.svg';

const POSE_IMAGES = {
  greeting: Greeting,
  listening: Listening,
  pointing: Pointing,
  celebrating: Celebrating,
  encouraging: Encouraging,
};

export type MascotPose = keyof typeof POSE_IMAGES;

type Props = { pose: MascotPose; size: number };

/** The fennec fox. It is decorative, so screen readers skip it. */
export function Mascot({ pose, size }: Props): ReactElement {
  const PoseImage = POSE_IMAGES[pose];

  return (
    <View aria-hidden testID={`mascot-${pose}`}>
      <PoseImage width={size} height={size} />
    </View>
  );
}
