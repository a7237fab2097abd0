import { useId } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { colors, mapColors } from '../../theme/colors';

const SIZE = 400;

const DISTRICTS = [
  { outline: 'M0 0h96l14 118L0 150Z', gridAngle: 32 },
  { outline: 'M96 0h168l-26 128-128-10Z', gridAngle: -12 },
  { outline: 'M264 0h136v150l-162-22Z', gridAngle: 52 },
  { outline: 'M0 150l110-32 38 110L0 262Z', gridAngle: 0 },
  { outline: 'M110 118l128 10 14 108-104-8Z', gridAngle: -4 },
  { outline: 'M238 128l162 22v112l-148-26Z', gridAngle: 24 },
  { outline: 'M0 262l148-34 24 172H0Z', gridAngle: 12 },
  { outline: 'M148 228l104 8 148 26v138H172Z', gridAngle: 5 },
];

// Unevenly spaced streets, long enough to cover any district at any angle.
const STREET_GRID = Array.from({ length: 54 }, (_, index) => {
  const offset = -90 + index * 11 + (index % 3) * 2;
  return `M${offset} -90v580M-90 ${offset}h580`;
}).join('');

const RIVER = 'M-10 322c60 14 86-26 148-22s84 34 140 14 84-8 132 34';
const PARKS =
  'M122 186c-4-28 34-44 72-44s54 18 46 42-42 34-72 32-44-10-46-30ZM40 62l16 10-9 15-16-10Z' +
  'M196 40l22-5 4 20-22 5ZM352 108l12 16-10 8-13-16ZM18 196h20v13H18ZM300 362l30 3-2 22-30-3Z';
const LAKE = 'M160 182c0-13 18-20 33-19s24 9 20 20-18 16-32 15-21-7-21-16Z';
const TRACK =
  'M330 272l22-26-14-32 10-30-26 4-42-62-12 10-14-12-22 18c-40-14-106-4-116 34l6 12h-24v36H54' +
  'v22l24 14-6 34-8 40c38-18 78-20 118-2l-2 26 96 8 10-42 12-8-8-36Z';

/** An imaginary city where no map can be shown, cropped from the bottom. `hasTrack` adds a loop. */
export function CityArtwork({ hasTrack }) {
  const id = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${SIZE} ${SIZE}`}
      preserveAspectRatio="xMidYMin slice"
    >
      <Defs>
        {DISTRICTS.map(({ outline }, index) => (
          <ClipPath key={outline} id={`${id}-${index}`}>
            <Path d={outline} />
          </ClipPath>
        ))}
      </Defs>
      <Rect width={SIZE} height={SIZE} fill={mapColors.land} />
      <G fill="none" strokeLinejoin="round">
        {DISTRICTS.map(({ outline, gridAngle }, index) => (
          <G key={outline} clipPath={`url(#${id}-${index})`}>
            <Path
              d={STREET_GRID}
              transform={`rotate(${gridAngle} ${SIZE / 2} ${SIZE / 2})`}
              stroke={mapColors.minorRoad}
              strokeWidth={0.7}
            />
            <Path d={outline} stroke={mapColors.majorRoad} strokeWidth={1.8} />
          </G>
        ))}
        <Path d={PARKS} fill={mapColors.park} />
        <Path d={LAKE} fill={mapColors.water} stroke={mapColors.path} />
        <Path d={RIVER} stroke={mapColors.majorRoad} strokeWidth={40} />
        <Path d={RIVER} stroke={mapColors.park} strokeWidth={37} />
        <Path d={RIVER} stroke={mapColors.water} strokeWidth={21} />
        {hasTrack && (
          <>
            <Path d={TRACK} stroke={mapColors.halo} strokeWidth={11} />
            <Path d={TRACK} stroke={colors.white} strokeWidth={3.5} />
            <Circle
              cx={330}
              cy={272}
              r={6}
              fill={colors.green}
              stroke={colors.white}
              strokeWidth={2.5}
            />
          </>
        )}
      </G>
    </Svg>
  );
}
