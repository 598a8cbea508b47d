import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

export function TestMap({ ref, initialCamera, markers, onCameraIdle, onMarkerPress, onTilesLoaded }) {
  useImperativeHandle(ref, () => ({ moveCamera: jest.fn(), moveMarker: jest.fn() }));
  const reportReady = useEffectEvent(() => {
    onCameraIdle({ ...initialCamera, size: { width: 390, height: 760 } });
    onTilesLoaded();
  });
  useEffect(() => reportReady(), []);
  return (
    <View testID="map">
      {markers.map(({ id, content, accessibilityLabel }) => (
        <Pressable key={id} role="button" accessibilityLabel={accessibilityLabel} onPress={() => onMarkerPress(id)}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}
