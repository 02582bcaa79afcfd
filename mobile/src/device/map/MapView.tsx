import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map,
  type CameraRef,
  type StyleSpecification,
} from '@maplibre/maplibre-react-native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { routeFeatures, walkerFeatures } from './features';
import { MAP_IMAGES } from './images';
import { PLAIN_STYLE, ROUTE_LAYERS, ROUTE_SOURCE, WALKER_LAYERS, WALKER_SOURCE } from './layers';
import { MAX_ZOOM, type MapViewProps } from './mapTypes';

const CREDITS_MARGIN = 10;

const routeLayers = ROUTE_LAYERS.map(layer => <Layer key={layer.id} {...layer} />);
const walkerLayers = WALKER_LAYERS.map(layer => <Layer key={layer.id} {...layer} />);

/** The only component that touches the map renderer. It fills its parent. */
export function MapView(props: MapViewProps) {
  const { baseStyle, route, walker, camera, cameraMs, interactive, creditsAt } = props;
  const [failedStyle, setFailedStyle] = useState<MapViewProps['baseStyle']>(null);
  const [firstCamera] = useState(camera ?? undefined);
  const [isLoaded, setLoaded] = useState(false);
  const cameraRef = useRef<CameraRef>(null);
  const routeData = useMemo(() => routeFeatures(route), [route]);
  const walkerData = useMemo(() => walkerFeatures(walker), [walker]);

  // Not through the camera's props, which would ignore a return to the view that it last had.
  useEffect(() => {
    if (!isLoaded || !camera) {
      return;
    }
    // iOS fits bounds to the tilt and bearing that the map has, not to those that it is sent to.
    if (Platform.OS === 'ios' && camera.bounds) {
      const { pitch, bearing, padding } = camera;
      void cameraRef.current?.setStop({ pitch, bearing, padding, duration: 0 });
    }
    void cameraRef.current?.setStop({ ...camera, duration: cameraMs, easing: 'ease' });
  }, [camera, cameraMs, isLoaded]);

  const usableStyle = baseStyle === failedStyle ? null : baseStyle;
  return (
    <Map
      testID="map"
      mapStyle={(usableStyle as string | StyleSpecification | null) ?? PLAIN_STYLE}
      // A surface view can be neither clipped to rounded corners nor slid with its screen.
      androidView="texture"
      dragPan={interactive}
      touchZoom={interactive}
      doubleTapZoom={interactive}
      doubleTapHoldZoom={interactive}
      touchRotate={interactive}
      touchPitch={interactive}
      logo={false}
      compass={false}
      attribution={creditsAt !== null}
      attributionPosition={{ bottom: (creditsAt ?? 0) + CREDITS_MARGIN, left: CREDITS_MARGIN }}
      onDidFinishLoadingStyle={() => setLoaded(true)}
      onDidFinishLoadingMap={() => setLoaded(true)}
      onDidFailLoadingMap={() => {
        setFailedStyle(baseStyle);
        props.onBaseFailed?.();
      }}
      onPress={({ nativeEvent: { lngLat } }) => props.onPress?.({ lat: lngLat[1], lon: lngLat[0] })}
      onRegionWillChange={({ nativeEvent }) => {
        if (nativeEvent.userInteraction) {
          props.onMovedByHand?.();
        }
      }}>
      <Camera ref={cameraRef} initialViewState={firstCamera} maxZoom={MAX_ZOOM} />
      <Images images={MAP_IMAGES} />
      <GeoJSONSource id={ROUTE_SOURCE} data={routeData}>
        {routeLayers}
      </GeoJSONSource>
      <GeoJSONSource id={WALKER_SOURCE} data={walkerData}>
        {walkerLayers}
      </GeoJSONSource>
    </Map>
  );
}
