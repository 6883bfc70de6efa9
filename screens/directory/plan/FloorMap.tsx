import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { SvgXml } from 'react-native-svg';
import type { Part } from '../../../components/zoom/viewport';
import { ZoomView } from '../../../components/zoom/ZoomView';
import { makeStyles, useTheme } from '../../../contexts/ThemeContext';
import type { Mall } from '../../../domain/malls/mall';
import type { PlanFloor, Point } from '../../../domain/plan/floorPlan';
import { boundsOf, centreOf, extentOf, nodeAt } from '../../../domain/plan/geometry';
import { useFloorDrawing } from '../../../hooks/directory/useFloorPlan';
import { lightTheme } from '../../../utils/theme';
import { Fixtures } from './Fixtures';
import type { Pen } from './pen';
import { RouteEnds, RouteLines } from './RouteMarks';
import type { Step } from './steps';
import { Unit } from './Unit';
import type { Place } from './usePlaces';
import { viewBoxOf } from './viewBox';

/** Markers and lines are sized for a plan whose long side is this long. */
const PEN_REFERENCE = 1080;
/** How far from a symbol or a landmark a tap still hits it, on such a plan. */
const TAP_REACH = 70;
const WHOLE_FLOOR: Part = { x: 0, y: 0, width: 1, height: 1 };

interface FloorMapProps {
  mall: Mall;
  floor: PlanFloor;
  /** The plan's own, on every floor. */
  places: Place[];
  start: Place | undefined;
  goal: Place | undefined;
  steps: Step[];
  onTap: (place: Place) => void;
}

const Drawing = memo(SvgXml);

/** Zooms until these points take that share of the view. */
function focusOn(points: Point[], share: number, { width, height }: PlanFloor) {
  if (points.length === 0) return null;
  const box = boundsOf(points);
  const [x, y] = centreOf(box);
  const scale = share / Math.max(box.width / width, box.height / height);
  return { x: x / width, y: y / height, scale: Math.min(Math.max(scale, 1), 2.5) };
}

export function FloorMap({ mall, floor, places, start, goal, steps, onTap }: FloorMapProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const appTheme = useTheme();
  const { name, width, height } = floor;
  const drawing = useFloorDrawing(mall, name);
  // A drawing with colours of its own was made for white paper.
  const theme = drawing === null || drawing.includes('currentColor') ? appTheme : lightTheme;
  const pen: Pen = useMemo(() => ({ theme, scale: Math.max(width, height) / PEN_REFERENCE }), [theme, width, height]);
  const here = useMemo(() => places.filter(({ node }) => node.floor === name), [places, name]);
  const [startHere, goalHere] = [start, goal].map(place => (place?.node.floor === name ? place : undefined));
  const stepsHere = steps.filter(step => step.floor === name);
  const walked = stepsHere.flatMap(step => step.nodes.flatMap(extentOf));
  const focus = walked.length > 0 ? focusOn(walked, 0.6, floor) : focusOn(goalHere?.nodes.flatMap(extentOf) ?? [], 0.35, floor);
  const label = t(goalHere ? 'directory.plan.labelWithPlace' : 'directory.plan.label', { floor: name, place: goalHere?.name });

  function tap({ x, y }: { x: number; y: number }) {
    const nodes = here.map(({ node }) => node);
    const node = nodeAt(nodes, [x * width, y * height], TAP_REACH * pen.scale);
    const place = here.find(candidate => candidate.node === node);
    if (place) onTap(place);
  }

  const isOnPaper = theme !== appTheme;
  const draw = (part: Part) => (
    <>
      {drawing && (
        <Drawing
          xml={drawing}
          viewBox={viewBoxOf(part, floor, drawing)}
          width="100%"
          height="100%"
          color={theme.colors.text}
          fontFamily={theme.type.body.fontFamily}
        />
      )}
      <Svg width="100%" height="100%" viewBox={viewBoxOf(part, floor)} style={StyleSheet.absoluteFill}>
        {here.map(
          place =>
            place.node.outline && (
              <Unit key={place.node.id} place={place} pen={pen} isHighlighted={Boolean(goalHere?.nodes.includes(place.node))} />
            )
        )}
        <RouteLines steps={stepsHere} pen={pen} />
        <Fixtures places={here} pen={pen} width={width} />
        <RouteEnds steps={stepsHere} start={startHere?.node} goal={goalHere?.node} pen={pen} />
      </Svg>
    </>
  );
  const drawPart = (part: Part) => <View style={[styles.sheet, isOnPaper && styles.paper]}>{draw(part)}</View>;

  return (
    <ZoomView aspectRatio={width / height} focus={focus} drawPart={drawPart} onTap={tap}>
      <View accessible role="img" aria-label={label} style={[styles.sheet, isOnPaper && styles.paper]}>
        {draw(WHOLE_FLOOR)}
      </View>
    </ZoomView>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  sheet: { flex: 1, backgroundColor: colors.page },
  paper: { backgroundColor: colors.white, borderRadius: radius.control },
}));
