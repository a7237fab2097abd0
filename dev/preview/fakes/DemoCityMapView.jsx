import { memo } from 'react';
import { getCoordinate } from '../../../src/platform/svgMap/camera';
import { buildPathData, buildPathTransform } from '../../../src/platform/svgMap/pathData';
import { SvgMapView } from '../../../src/platform/SvgMapView';
import { mapColors } from '../../../src/theme/colors';
import { getBounds } from '../../../src/track/geometry';
import { decodePolyline } from '../../../src/track/polyline';
import demoCity from '../../data/demo-city.json';

const TILE_SIZE_DEGREES = 0.01;
// Stroke widths apply at this camera scale, which fits a 10 km loop on a phone.
const REFERENCE_SCALE = 0.09;
const LAYER_STYLES = {
  parks: { fill: mapColors.park },
  water: { fill: mapColors.water },
  paths: { stroke: '#27514A', strokeWidth: 0.8 },
  minorRoads: { stroke: mapColors.minorRoad, strokeWidth: 0.8 },
  majorRoads: { stroke: mapColors.majorRoad, strokeWidth: 1.7 },
};

/** Merges a layer's lines into one path per tile, so that a map draws only those in view. */
function buildTiles(encodedLines) {
  const linesByTile = Map.groupBy(encodedLines.map(decodePolyline), ([{ lat, lng }]) =>
    [lat, lng].map((degrees) => Math.floor(degrees / TILE_SIZE_DEGREES)).join(),
  );
  return [...linesByTile].map(([key, lines]) => ({
    key,
    bounds: getBounds(lines.flat()),
    pathData: lines.map((line) => buildPathData(line, demoCity.center)).join(''),
  }));
}

const LAYERS = Object.entries(LAYER_STYLES).map(([name, style]) => ({
  ...style,
  name,
  tiles: buildTiles(demoCity[name]),
}));

const DemoCity = memo(function DemoCity({ camera, size }) {
  const topLeft = getCoordinate(camera, { x: 0, y: 0 });
  const bottomRight = getCoordinate(camera, { x: size.width, y: size.height });
  // Roads widen with the zoom, but more slowly than the blocks between them.
  const strokeScale = (camera.scale / REFERENCE_SCALE) ** 0.65 / camera.scale;

  function isInView({ bounds }) {
    return (
      bounds.minLat <= topLeft.lat &&
      bounds.maxLat >= bottomRight.lat &&
      bounds.minLng <= bottomRight.lng &&
      bounds.maxLng >= topLeft.lng
    );
  }

  return (
    <g transform={buildPathTransform(camera, demoCity.center)} strokeLinejoin="round">
      {LAYERS.map(({ name, tiles, fill = 'none', stroke, strokeWidth = 0 }) => (
        <g key={name} fill={fill} stroke={stroke} strokeWidth={strokeWidth * strokeScale}>
          {tiles.filter(isInView).map(({ key, pathData }) => (
            <path key={key} d={pathData} />
          ))}
        </g>
      ))}
    </g>
  );
});

export function DemoCityMapView(props) {
  return <SvgMapView {...props} BaseLayer={DemoCity} />;
}
