/** Draws a warehouse aisle for the fake camera. Positions are [right, up, ahead] in meters. */
import { PHOTO_JPEG_QUALITY } from '../../src/core/photos';

const SIZE = { width: 960, height: 1280 };
const FOCAL_LENGTH_PX = 900;
const EYE_HEIGHT_M = 1.6;
const CEILING_M = 5.2;
const NEAR_M = 0.8;
const FAR_M = 16;
const RACK_OFFSET_M = 1.4;
const BAY_LENGTH_M = 1.5;
const SHELF_HEIGHTS_M = [3, 0, 1.5];

function getRandomNumber(min, max) {
  return min + Math.random() * (max - min);
}

/** Returns functions that fill rectangles in perspective. Each extent is a [from, to] pair. */
function createPainter(context, eyeOffsetM) {
  function fillPolygon(color, corners) {
    context.fillStyle = color;
    context.beginPath();
    corners.forEach(([x, y, z]) =>
      context.lineTo(
        SIZE.width / 2 + ((x - eyeOffsetM) * FOCAL_LENGTH_PX) / z,
        SIZE.height / 2 - ((y - EYE_HEIGHT_M) * FOCAL_LENGTH_PX) / z,
      ),
    );
    context.fill();
  }
  const listCorners = ([a0, a1], [b0, b1]) => [
    [a0, b0],
    [a1, b0],
    [a1, b1],
    [a0, b1],
  ];

  return {
    fillFront: (color, xs, ys, z) =>
      fillPolygon(
        color,
        listCorners(xs, ys).map(([x, y]) => [x, y, z]),
      ),
    fillSide: (color, x, ys, zs) =>
      fillPolygon(
        color,
        listCorners(ys, zs).map(([y, z]) => [x, y, z]),
      ),
    fillLevel: (color, xs, y, zs) =>
      fillPolygon(
        color,
        listCorners(xs, zs).map(([x, z]) => [x, y, z]),
      ),
  };
}

function drawBuilding({ fillFront, fillLevel }) {
  fillFront('#b4b8b6', [-20, 20], [0, CEILING_M], FAR_M);
  fillLevel('#4d5358', [-20, 20], CEILING_M, [NEAR_M, FAR_M]);
  fillLevel('#55544f', [-20, 20], 0, [NEAR_M, FAR_M]);
  fillLevel('#96958f', [-RACK_OFFSET_M, RACK_OFFSET_M], 0, [NEAR_M, FAR_M]);
  for (let y = 0; y < 3; y += 0.25) {
    fillFront('#5d7892', [-1.1, 1.1], [y, y + 0.22], FAR_M);
  }
  for (let z = 4; z < FAR_M; z += 2.5) {
    fillLevel('#fffbe8', [-0.15, 0.15], CEILING_M, [z, z + 1.3]);
  }
  for (const x of [-1.2, 1.12]) {
    fillLevel('#d6b335', [x, x + 0.08], 0, [NEAR_M, FAR_M]);
  }
}

/** `side` is -1 for the left of the aisle and 1 for the right. */
function drawRackBay({ fillFront, fillSide, fillLevel }, side, z) {
  const x = side * RACK_OFFSET_M;
  const xs = [x, x + side * 1.1];
  const zs = [z + 0.15, z + BAY_LENGTH_M - 0.15];
  for (const shelfY of SHELF_HEIGHTS_M) {
    const saturation = getRandomNumber(18, 42);
    const lightness = getRandomNumber(48, 70);
    const getColor = shade => `hsl(34 ${saturation}% ${lightness - shade}%)`;
    const ys = [shelfY + 0.22, shelfY + getRandomNumber(0.9, 1.35)];
    fillFront('#5d452b', xs, [shelfY, ys[0]], zs[0]);
    fillSide('#8a6a42', x, [shelfY, ys[0]], zs);
    fillLevel(getColor(-8), xs, ys[1], zs);
    fillFront(getColor(16), xs, ys, zs[0]);
    fillSide(getColor(0), x, ys, zs);
    for (let y = ys[0]; y < ys[1]; y += 0.28) {
      fillSide(getColor(20), x, [y, y + 0.012], zs);
    }
    fillSide('#f2f0ea', x, [ys[0] + 0.34, ys[0] + 0.5], [z + 0.4, z + 0.65]);
    fillSide('#c9591f', x, [shelfY, shelfY + 0.1], [z, z + BAY_LENGTH_M]);
  }
  fillFront('#1f4677', [x, x + side * 0.09], [0, 4.6], z);
  fillSide('#2c5f9e', x, [0, 4.6], [z, z + 0.09]);
}

function drawVignette(context) {
  const center = [SIZE.width / 2, SIZE.height / 2];
  const gradient = context.createRadialGradient(...center, 0, ...center, 850);
  gradient.addColorStop(0, 'rgba(255, 248, 225, 0.16)');
  gradient.addColorStop(1, 'rgba(0, 0, 0, 0.5)');
  context.fillStyle = gradient;
  context.fillRect(0, 0, SIZE.width, SIZE.height);
}

/** Returns `{ sourceUri, width, height }`. Each picture is different. */
export function drawSitePicture() {
  const canvas = Object.assign(document.createElement('canvas'), SIZE);
  const context = canvas.getContext('2d');
  const painter = createPainter(context, getRandomNumber(-0.7, 0.7));

  drawBuilding(painter);
  for (let z = FAR_M - 2 * BAY_LENGTH_M; z > NEAR_M; z -= BAY_LENGTH_M) {
    drawRackBay(painter, -1, z);
    drawRackBay(painter, 1, z);
  }
  drawVignette(context);
  return {
    sourceUri: canvas.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY),
    ...SIZE,
  };
}
