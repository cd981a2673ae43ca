import { clamp } from '@/utils/clamp';
import type { Point, Rect, Size } from './rect';

export const MAX_ZOOM = 8;
// How far a zoomed picture may pan past the edge, clear of system gestures.
const OVERPAN_PT = 48;

/** Where a picture sits on its stage: its top left corner, and its zoom. */
export interface Camera extends Point {
  zoom: number;
}

/** In points: the stage, and the picture on it when not zoomed. */
export interface StageSizes {
  stage: Size;
  picture: Size;
}

/** The largest size with the proportions of `content` that fits in `room`. */
export const fitInside = (content: Size, room: Size): Size => {
  const scale = Math.max(
    0,
    Math.min(room.width / content.width, room.height / content.height),
  );
  return { width: content.width * scale, height: content.height * scale };
};

const limited = (
  camera: Camera,
  { stage, picture }: StageSizes,
  staysCentred: boolean,
): Camera => {
  'worklet';
  const zoom = clamp(camera.zoom, 1, MAX_ZOOM);
  const slack = OVERPAN_PT * Math.min(1, (zoom - 1) * 2);
  const onAxis = (start: number, length: number, room: number): number => {
    const centred = (room - length * zoom) / 2;
    const spare = staysCentred ? -centred : (length * (zoom - 1)) / 2;
    const play = Math.max(0, spare + slack);
    return clamp(start, centred - play, centred + play);
  };
  return {
    zoom,
    x: onAxis(camera.x, picture.width, stage.width),
    y: onAxis(camera.y, picture.height, stage.height),
  };
};

/** Fills as much of the stage with the picture as the zoom allows. */
export const keepInView = (camera: Camera, sizes: StageSizes): Camera => {
  'worklet';
  return limited(camera, sizes, true);
};

/** Looser, so that a pinch anywhere on the picture stays under the fingers. */
const keepInReach = (camera: Camera, sizes: StageSizes): Camera => {
  'worklet';
  return limited(camera, sizes, false);
};

export const wholePicture = (sizes: StageSizes): Camera => {
  'worklet';
  return keepInView({ x: 0, y: 0, zoom: 1 }, sizes);
};

/** Zooms by `factor` and carries what was under `from` to `to`. */
export const moveCamera = (
  camera: Camera,
  from: Point,
  to: Point,
  factor: number,
  sizes: StageSizes,
): Camera => {
  'worklet';
  const zoom = clamp(camera.zoom * factor, 1, MAX_ZOOM);
  const grown = zoom / camera.zoom;
  const x = to.x - (from.x - camera.x) * grown;
  const y = to.y - (from.y - camera.y) * grown;
  return keepInReach({ x, y, zoom }, sizes);
};

/** From a point on the stage to fractions of the shown picture. */
export const toPicturePoint = (
  point: Point,
  camera: Camera,
  picture: Size,
): Point => {
  'worklet';
  return {
    x: (point.x - camera.x) / (picture.width * camera.zoom),
    y: (point.y - camera.y) / (picture.height * camera.zoom),
  };
};

/** From fractions of the shown picture to a box on the stage. */
export const toStageRect = (
  rect: Rect,
  camera: Camera,
  picture: Size,
): Rect => {
  'worklet';
  const width = picture.width * camera.zoom;
  const height = picture.height * camera.zoom;
  return {
    x: camera.x + rect.x * width,
    y: camera.y + rect.y * height,
    w: rect.w * width,
    h: rect.h * height,
  };
};

/** The camera that keeps the zoom and the middle when the sizes change. */
export const carryCamera = (
  camera: Camera,
  from: StageSizes,
  to: StageSizes,
): Camera => {
  const { zoom } = camera;
  const middle = { x: from.stage.width / 2, y: from.stage.height / 2 };
  const seen = toPicturePoint(middle, camera, from.picture);
  const x = to.stage.width / 2 - seen.x * to.picture.width * zoom;
  const y = to.stage.height / 2 - seen.y * to.picture.height * zoom;
  return keepInReach({ x, y, zoom }, to);
};
