import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import {
  CATEGORY_MARKERS,
  DOT_SIZE,
  LINE_WIDTH,
  MARKER_FONT_SIZE,
  MARKER_SLOT_SIZE,
} from '@/constants/charts';
import { fontFamilies } from '@/constants/typography';
import type { CategoryId } from '@/lib/domain/catalog/categories';
import { getMarkerColors } from '@/lib/domain/reports/chart';

type Props = { categoryId: CategoryId; level?: number; hasSupports?: boolean; isDot?: boolean };

export function ChartMarker({
  categoryId,
  level,
  hasSupports = false,
  isDot = false,
}: Props): ReactElement {
  const { color, size, topRadius, bottomRadius, rotation } = CATEGORY_MARKERS[categoryId];
  const { fillColor, textColor } = getMarkerColors(categoryId, hasSupports);
  const markerStyle = {
    width: size,
    height: size,
    borderRadius: topRadius,
    borderBottomLeftRadius: bottomRadius,
    borderBottomRightRadius: bottomRadius,
    transform: [{ rotate: `${rotation}deg` }],
  };
  return (
    <View style={styles.slot}>
      <View
        style={[
          styles.shape,
          { backgroundColor: fillColor, borderColor: color },
          isDot ? styles.dot : markerStyle,
        ]}
      />
      {!isDot && (
        <Text allowFontScaling={false} style={[styles.level, { color: textColor }]}>
          {level}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    width: MARKER_SLOT_SIZE,
    height: MARKER_SLOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  shape: { position: 'absolute', borderWidth: LINE_WIDTH },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  level: { fontFamily: fontFamilies.bold, fontSize: MARKER_FONT_SIZE },
});
