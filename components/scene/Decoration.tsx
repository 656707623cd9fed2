import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import StartFlag from '@/assets/images/props/start-flag.svg';
import { colors } from '@/constants/colors';
import { sceneColors } from '@/constants/picture-colors';
import { radii, spacing } from '@/constants/spacing';
import type { SceneDecoration } from '@/lib/domain/catalog/scene';

import { getFrame, type Size } from './scene-layout';

type Props = { decoration: SceneDecoration; sceneSize: Size };

export function Decoration({ decoration, sceneSize }: Props): ReactElement {
  const { kind } = decoration;

  return (
    <View aria-hidden style={[styles.decoration, styles[kind], getFrame(decoration, sceneSize)]}>
      {kind === 'shelf' && <View style={styles.shelfBoard} />}
      {kind === 'startFlag' && (
        <StartFlag width="100%" height="100%" preserveAspectRatio="xMidYMax meet" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  decoration: { position: 'absolute' },
  shelf: {
    justifyContent: 'flex-end',
    backgroundColor: sceneColors.shelfPanel,
    borderColor: sceneColors.wood,
    borderRadius: spacing.sm,
    borderWidth: 4,
    // The spread closes the gap between shelves, which joins them into one bookcase.
    boxShadow: `0 0 0 3px ${sceneColors.wood}`,
  },
  shelfBoard: {
    height: '16%',
    backgroundColor: sceneColors.woodTint,
    borderBottomColor: sceneColors.woodShade,
    borderBottomWidth: 4,
  },
  // A lane is closed by the gate at its top and open at its bottom, so it has only one front.
  lane: {
    backgroundColor: sceneColors.lane,
    borderColor: sceneColors.laneEdge,
    borderLeftWidth: 3,
    borderRightWidth: 3,
  },
  startFlag: { paddingTop: 2 },
  conditionFrame: {
    backgroundColor: colors.surface,
    borderColor: sceneColors.wood,
    borderRadius: radii.field,
    borderWidth: 3,
    boxShadow: `0 3px 0 ${sceneColors.woodShade}`,
  },
});
