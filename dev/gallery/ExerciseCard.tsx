import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import { SceneView } from '@/components/scene/SceneView';
import { getScene } from '@/data/catalog';
import type { Exercise } from '@/lib/domain/catalog/exercise';
import { formatAnswer } from '@/lib/domain/session/trial-record';

type Props = { exercise: Exercise; showsAnswer: boolean };

/** While the answer is hidden, a tap toggles an item, so that the exercise can be tried. */
export function ExerciseCard({ exercise, showsAnswer }: Props): ReactElement {
  const [tappedItemIds, setTappedItemIds] = useState<string[]>([]);
  const scene = getScene(exercise);
  const answer = formatAnswer({ exercise, scene });

  function toggleItem(itemId: string): void {
    if (!showsAnswer) setTappedItemIds(xor(tappedItemIds, [itemId]));
  }

  return (
    <Card>
      <Caption text={exercise.id} />
      <AppText variant="heading">{exercise.text}</AppText>
      <View style={styles.scene}>
        <SceneView
          scene={scene}
          selectedItemIds={showsAnswer ? exercise.expectedTaps : tappedItemIds}
          isSelectionEnabled={!showsAnswer}
          showsOrder={exercise.orderMatters}
          highlight={null}
          revealedItemIds={[]}
          onItemPress={toggleItem}
        />
      </View>
      {showsAnswer && <AppText color="success">Answer: {answer}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The scene's proportions on a small phone.
  scene: { aspectRatio: 344 / 400 },
});
