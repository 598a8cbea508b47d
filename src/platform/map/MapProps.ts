import type { ReactElement, Ref } from 'react';
import type { Camera, Point, Size, Viewport } from '../../domain/geometry/mercator';
import type { Position } from '../../domain/geometry/position';

export interface MapMarker {
  id: string;
  position: Position;
  /** The fixed size of `content`, which is centred on `position`. */
  size: Size;
  content: ReactElement;
  /** The map applies `content` and `size` again only when this value changes. */
  contentKey: string;
  zIndex: number;
  accessibilityLabel: string;
}

export interface MapPolyline {
  id: string;
  path: Position[];
  color: string;
  width: number;
  isDashed: boolean;
}

/** The edges that controls cover, in points. The map keeps its logo clear of them. */
export interface MapPadding {
  top: number;
  bottom: number;
}

export interface MapHandle {
  /** Shows `camera.center` in the centre of the area inside the padding. A `durationMs` of 0 does not animate. */
  moveCamera(camera: Camera, durationMs: number): void;
  /** Moves a marker without a React render. */
  moveMarker(id: string, position: Position): void;
}

/** The contract of the map view. It fills its parent, and neither rotates nor tilts. */
export interface MapProps {
  ref?: Ref<MapHandle>;
  /** Interpreted like the argument of `moveCamera`. */
  initialCamera: Camera;
  padding: MapPadding;
  markers: MapMarker[];
  polylines: MapPolyline[];
  /** Fires while the camera moves. `viewport` describes the whole view, padding included. */
  onCameraMove(viewport: Viewport, isGesture: boolean): void;
  /** Fires once the map has its first camera, and whenever the camera comes to rest. */
  onCameraIdle(viewport: Viewport): void;
  /** Fires for a press outside every marker. */
  onPress(point: Point): void;
  onMarkerPress(id: string): void;
  onTilesLoaded(): void;
}
