import times from 'lodash/times';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import LaneArrow from '@/assets/images/props/lane-arrow.svg';
import StartFlag from '@/assets/images/props/start-flag.svg';
import { colors } from '@/constants/colors';
import { sceneColors } from '@/constants/picture-colors';
import { radii, spacing } from '@/constants/spacing';
import type { SceneDecoration } from '@/lib/domain/catalog/scene';

import { getFrame, type Size } from './scene-layout';

/** Arrows point to the flag from the gaps between a lane's four items. */
const LANE_GAP_COUNT = 3;
const LANE_ARROW_SIZE = 16;

type Props = { decoration: SceneDecoration; sceneSize: Size };

export function Decoration({ decoration, sceneSize }: Props): ReactElement {
  const { kind } = decoration;

  return (
    <View aria-hidden style={[styles.decoration, styles[kind], getFrame(decoration, sceneSize)]}>
      {kind === 'shelf' && <View style={styles.shelfBoard} />}
      {kind === 'startFlag' && (
        <StartFlag width="100%" height="100%" preserveAspectRatio="xMidYMax meet" />
      )}
      {kind === 'lane' &&
        times(LANE_GAP_COUNT, (index) => (
          <View key={index} style={styles.laneArrows}>
            <LaneArrow width={LANE_ARROW_SIZE} height={LANE_ARROW_SIZE} />
            <LaneArrow width={LANE_ARROW_SIZE} height={LANE_ARROW_SIZE} />
          </View>
        ))}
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
  lane: {
    justifyContent: 'space-evenly',
    padding: spacing.xs,
    backgroundColor: sceneColors.lane,
    borderColor: sceneColors.laneEdge,
    borderRadius: radii.field,
    borderWidth: 2,
  },
  laneArrows: { flexDirection: 'row', justifyContent: 'space-between' },
  startFlag: { paddingTop: spacing.xs },
  conditionFrame: {
    backgroundColor: colors.surface,
    borderColor: sceneColors.wood,
    borderRadius: radii.field,
    borderWidth: 4,
    boxShadow: `0 3px 0 ${sceneColors.woodShade}`,
  },
});
