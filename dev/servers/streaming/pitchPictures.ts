import {PNG} from 'pngjs';

export const FRAME_SIZE = {width: 640, height: 360};

type Rgba = [red: number, green: number, blue: number, alpha: number];

const SKY: Rgba = [22, 34, 46, 255];
const HEDGE: Rgba = [16, 35, 26, 255];
const LIGHT_GRASS: Rgba = [39, 121, 67, 255];
const DARK_GRASS: Rgba = [34, 107, 59, 255];
const LINE: Rgba = [150, 192, 164, 255];
const BALL: Rgba = [255, 255, 255, 255];
const TRANSPARENT: Rgba = [0, 0, 0, 0];

/** `getColor` receives coordinates from 0 to 1. */
function drawPng(
  width: number,
  height: number,
  getColor: (x: number, y: number) => Rgba,
): Buffer {
  const png = new PNG({width, height});
  for (let rowIndex = 0; rowIndex < height; rowIndex++) {
    for (let columnIndex = 0; columnIndex < width; columnIndex++) {
      png.data.set(
        getColor((columnIndex + 0.5) / width, (rowIndex + 0.5) / height),
        (rowIndex * width + columnIndex) * 4,
      );
    }
  }
  return PNG.sync.write(png, {filterType: 1});
}

function getPitchColor(x: number, y: number): Rgba {
  if (y < 0.3) {
    return y < 0.23 ? SKY : HEDGE;
  }
  const isInsideEllipse = (radiusX: number, radiusY: number) =>
    Math.hypot((x - 0.5) / radiusX, (y - 0.6) / radiusY) < 1;
  const isTouchline = Math.abs(y - 0.3333) < 0.0028;
  const isHalfwayLine = y > 0.3333 && Math.abs(x - 0.5) < 0.0016;
  const isCenterCircle =
    isInsideEllipse(0.189, 0.108) && !isInsideEllipse(0.186, 0.103);
  if (isTouchline || isHalfwayLine || isCenterCircle) {
    return LINE;
  }
  // The stripes converge on a point above the frame.
  const stripeIndex = Math.floor(((x - 0.5) / (y + 0.4)) * 5.4);
  return stripeIndex % 2 === 0 ? DARK_GRASS : LIGHT_GRASS;
}

/** `scale` multiplies FRAME_SIZE. */
export function drawPitch(scale: number): Buffer {
  return drawPng(
    FRAME_SIZE.width * scale,
    FRAME_SIZE.height * scale,
    getPitchColor,
  );
}

export function drawBall(): Buffer {
  return drawPng(12, 12, (x, y) =>
    Math.hypot(x - 0.5, y - 0.5) < 0.5 ? BALL : TRANSPARENT,
  );
}

export function drawEmptyOverlay(width: number, height: number): Buffer {
  return PNG.sync.write(new PNG({width, height, fill: true}), {filterType: 0});
}
