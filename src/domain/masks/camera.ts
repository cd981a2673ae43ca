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

const keepOnAxis = (
  start: number,
  length: number,
  room: number,
  slack: number,
): number => {
  'worklet';
  const centred = (room - length) / 2;
  const play = Math.max(0, -centred + slack);
  return clamp(start, centred - play, centred + play);
};

export const keepInView = (camera: Camera, sizes: StageSizes): Camera => {
  'worklet';
  const { stage, picture } = sizes;
  const zoom = clamp(camera.zoom, 1, MAX_ZOOM);
  const slack = OVERPAN_PT * Math.min(1, (zoom - 1) * 2);
  return {
    zoom,
    x: keepOnAxis(camera.x, picture.width * zoom, stage.width, slack),
    y: keepOnAxis(camera.y, picture.height * zoom, stage.height, slack),
  };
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
  return keepInView({ x, y, zoom }, sizes);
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
