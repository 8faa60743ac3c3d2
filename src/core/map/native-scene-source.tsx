import { GeoJSONSource, Layer } from '@maplibre/maplibre-react-native';
import { memo, type ReactElement } from 'react';

import { CLUSTER_OPTIONS, type SceneSource } from './use-scene-sources';

/**
 * An empty handler. A source adds its features to a press event only if it has a handler, and the
 * event then bubbles to the map.
 */
function allowPressToBubble(): void {}

export const NativeSceneSource = memo(function NativeSceneSource({
  source,
}: {
  readonly source: SceneSource;
}): ReactElement {
  const { id, data, layers, isClustered, pressRadius: radius } = source;
  return (
    <GeoJSONSource
      id={id}
      data={data}
      {...(isClustered && CLUSTER_OPTIONS)}
      {...(radius && {
        onPress: allowPressToBubble,
        hitbox: { top: radius, right: radius, bottom: radius, left: radius },
      })}
    >
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});
