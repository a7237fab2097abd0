import { memo } from 'react';
import { getCoordinate } from '../../../src/platform/svgMap/camera';
import { buildPathData, buildPathTransform } from '../../../src/platform/svgMap/pathData';
import { SvgMapView } from '../../../src/platform/SvgMapView';
import { mapColors } from '../../../src/theme/colors';
import { getBounds } from '../../../src/track/geometry';
import { decodePolyline } from '../../../src/track/polyline';
import demoCity from '../../data/demo-city.json';

const TILE_SIZE_DEGREES = 0.01;
const CITY_SPAN = { lat: 0.0648, lng: 0.0838 };
const COPY_INDEXES = [-2, -1, 0, 1, 2];
// Stroke widths apply at this camera scale, which fits a 10 km loop on a phone.
const REFERENCE_SCALE = 0.09;
const LAYER_STYLES = {
  parks: { fill: mapColors.park },
  water: { fill: mapColors.water },
  paths: { stroke: '#27514A', strokeWidth: 0.8 },
  minorRoads: { stroke: mapColors.minorRoad, strokeWidth: 0.8, minScale: 0.012 },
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

/**
 * The copies of the city that cover the range from `min` to `max` on one axis, each with the range
 * of the original that it shows. Neighbors are mirror images, so roads and the river join.
 */
function listCopies(axis, min, max) {
  const center = demoCity.center[axis];
  const getIndex = (degrees) => Math.round((degrees - center) / CITY_SPAN[axis]);
  return COPY_INDEXES.filter((index) => index >= getIndex(min) && index <= getIndex(max)).map(
    (index) => {
      const sign = index % 2 === 0 ? 1 : -1;
      const copyCenter = center + index * CITY_SPAN[axis];
      const ends = [min, max].map((degrees) => center + sign * (degrees - copyCenter));
      return { sign, center: copyCenter, min: Math.min(...ends), max: Math.max(...ends) };
    },
  );
}

function CityCopy({ camera, row, column }) {
  const placement = buildPathTransform(camera, { lat: row.center, lng: column.center });
  // Roads widen with the zoom, but more slowly than the blocks between them.
  const strokeScale = (camera.scale / REFERENCE_SCALE) ** 0.65 / camera.scale;

  function isInView({ bounds }) {
    return (
      bounds.minLat <= row.max &&
      bounds.maxLat >= row.min &&
      bounds.minLng <= column.max &&
      bounds.maxLng >= column.min
    );
  }

  return (
    <g transform={`${placement} scale(${column.sign} ${row.sign})`} strokeLinejoin="round">
      {LAYERS.filter(({ minScale = 0 }) => camera.scale >= minScale).map(
        ({ name, tiles, fill = 'none', stroke, strokeWidth = 0 }) => (
          <g key={name} fill={fill} stroke={stroke} strokeWidth={strokeWidth * strokeScale}>
            {tiles.filter(isInView).map(({ key, pathData }) => (
              <path key={key} d={pathData} />
            ))}
          </g>
        ),
      )}
    </g>
  );
}

const DemoCity = memo(function DemoCity({ camera, size }) {
  const topLeft = getCoordinate(camera, { x: 0, y: 0 });
  const bottomRight = getCoordinate(camera, { x: size.width, y: size.height });
  return listCopies('lat', bottomRight.lat, topLeft.lat).flatMap((row) =>
    listCopies('lng', topLeft.lng, bottomRight.lng).map((column) => (
      <CityCopy key={`${row.center},${column.center}`} camera={camera} row={row} column={column} />
    )),
  );
});

export function DemoCityMapView(props) {
  return <SvgMapView {...props} BaseLayer={DemoCity} />;
}
