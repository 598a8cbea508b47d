// Each scene is drawn in a 200 × 160 box and stands on the ground at y = 140.
import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { Colors } from '../../theme/colors';

interface SceneProps {
  colors: Colors;
}

function Stroke({ d, color, width = 5 }: { d: string; color: string; width?: number }): ReactElement {
  return <Path d={d} stroke={color} strokeWidth={width} strokeLinecap="round" strokeLinejoin="round" fill="none" />;
}

function Train({ colors }: SceneProps): ReactElement {
  return (
    <G>
      <Stroke d="M106 128l-7 11M146 128l7 11" color={colors.secondaryText} />
      <Rect x={88} y={40} width={76} height={90} rx={20} fill={colors.accent} />
      <Rect x={98} y={57} width={56} height={31} rx={8} fill={colors.background} />
      <Stroke d="M116 48h20" color={colors.onAccent} width={4} />
      <Circle cx={107} cy={108} r={6} fill={colors.background} />
      <Circle cx={145} cy={108} r={6} fill={colors.background} />
    </G>
  );
}

/** A round sign on a pole beside the train; `glyph` is a path around (46, 48). */
function PlatformSign({ colors, glyph }: SceneProps & { glyph: string }): ReactElement {
  return (
    <G>
      <Stroke d="M46 70v69" color={colors.secondaryText} />
      <Circle cx={46} cy={48} r={21} fill={colors.background} stroke={colors.secondaryText} strokeWidth={4} />
      <Stroke d={glyph} color={colors.text} width={3.5} />
      <Train colors={colors} />
    </G>
  );
}

function StationScene({ colors }: SceneProps): ReactElement {
  return <PlatformSign colors={colors} glyph="M46 36v12l8 5" />;
}

function AllClearScene({ colors }: SceneProps): ReactElement {
  return <PlatformSign colors={colors} glyph="M37 49l6 6 12-13" />;
}

function FailureScene({ colors }: SceneProps): ReactElement {
  return (
    <G>
      <Stroke d="M58 72v67M142 72v67" color={colors.secondaryText} />
      <Rect x={36} y={68} width={128} height={34} rx={8} fill={colors.accent} />
      <Path d="M66 68h16l-20 34H46zM102 68h16l-20 34H82zM138 68h16l-20 34h-16z" fill={colors.onAccent} />
      <Circle cx={142} cy={52} r={10} fill={colors.background} stroke={colors.secondaryText} strokeWidth={4} />
      <Stroke d="M142 32v-7M158 38l5-5M126 38l-5-5" color={colors.secondaryText} width={3.5} />
    </G>
  );
}

function OfflineScene({ colors }: SceneProps): ReactElement {
  return (
    <G>
      <Path d="M64 112a24 24 0 0 1-3-47.800 36 36 0 0 1 69-7.200 27.700 27.700 0 0 1 6 55z" fill={colors.accent} />
      <Stroke d="M60 34l82 92" color={colors.softAccent} width={15} />
      <Stroke d="M60 34l82 92" color={colors.secondaryText} />
    </G>
  );
}

function LocationScene({ colors }: SceneProps): ReactElement {
  return (
    <G>
      <Path d="M100 138c-22-26-38-46-38-70a38 38 0 0 1 76 0c0 24-16 44-38 70z" fill={colors.accent} />
      <Circle cx={100} cy={68} r={15} fill={colors.background} />
      <Stroke d="M46 139v-30M46 109h-14v-14h28v14zM156 139v-18" color={colors.secondaryText} width={4} />
      <Circle cx={156} cy={112} r={10} fill={colors.background} stroke={colors.secondaryText} strokeWidth={4} />
    </G>
  );
}

function SignpostScene({ colors }: SceneProps): ReactElement {
  return (
    <G>
      <Stroke d="M100 26v113" color={colors.secondaryText} />
      <Path d="M72 36h68l16 15-16 15H72a5 5 0 0 1-5-5V41a5 5 0 0 1 5-5z" fill={colors.accent} />
      <Path d="M128 74H60L44 89l16 15h68a5 5 0 0 0 5-5V79a5 5 0 0 0-5-5z" fill={colors.accent} />
      <Stroke d="M82 51h44M72 89h30" color={colors.onAccent} width={4} />
    </G>
  );
}

function BoatScene({ colors }: SceneProps): ReactElement {
  return (
    <G>
      <Rect x={104} y={48} width={15} height={30} rx={3} fill={colors.secondaryText} />
      <Rect x={62} y={72} width={76} height={40} rx={8} fill={colors.background} />
      <Stroke d="M78 88h4M98 88h4M118 88h4" color={colors.secondaryText} width={8} />
      <Path d="M34 104h132l-14 30a10 10 0 0 1-9 6H57a10 10 0 0 1-9-6z" fill={colors.accent} />
    </G>
  );
}

function CarScene({ colors }: SceneProps): ReactElement {
  return (
    <G>
      <Stroke d="M68 124v10M132 124v10" color={colors.secondaryText} width={14} />
      <Path d="M62 84l9-24a14 14 0 0 1 13-9h32a14 14 0 0 1 13 9l9 24z" fill={colors.accent} />
      <Rect x={52} y={80} width={96} height={46} rx={14} fill={colors.accent} />
      <Path d="M73 82l6-17a6 6 0 0 1 6-4h30a6 6 0 0 1 6 4l6 17z" fill={colors.background} />
      <Stroke d="M71 103h1M128 103h1" color={colors.background} width={13} />
      <Stroke d="M90 110h20" color={colors.onAccent} width={4} />
    </G>
  );
}

export const SCENES = {
  station: StationScene,
  allClear: AllClearScene,
  failure: FailureScene,
  offline: OfflineScene,
  location: LocationScene,
  signpost: SignpostScene,
  boat: BoatScene,
  car: CarScene,
};
