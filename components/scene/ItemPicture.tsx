import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SceneItem } from '@/lib/domain/catalog/scene';

import { layOutPicture, type Size } from './scene-layout';

type Props = { item: SceneItem; sceneSize: Size };

/** Takes no selection state, so that a tap re-renders no SVG. */
export function ItemPicture({ item, sceneSize }: Props): ReactElement {
  const { size, layers, rotationDegrees } = layOutPicture(item, sceneSize);

  return (
    <View style={[size, { transform: [{ rotate: `${rotationDegrees}deg` }] }]}>
      {layers.map(({ image: LayerImage, frame, palette }, index) => (
        <View key={index} style={[styles.layer, frame]}>
          <LayerImage
            width="100%"
            height="100%"
            fill={palette?.base ?? 'none'}
            color={palette?.shade}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});
