export const SCENE_WIDTH = 480;
export const SCENE_HEIGHT = 640;

function drawSky(context: CanvasRenderingContext2D): void {
  const sky = context.createLinearGradient(0, 0, 0, 540);
  sky.addColorStop(0, '#4d6488');
  sky.addColorStop(0.55, '#8d8684');
  sky.addColorStop(1, '#c79f78');
  context.fillStyle = sky;
  context.fillRect(0, 0, SCENE_WIDTH, SCENE_HEIGHT);
  context.fillStyle = '#30333b';
  context.fillRect(0, 540, SCENE_WIDTH, 100);
}

function drawBuilding(context: CanvasRenderingContext2D): void {
  context.fillStyle = '#7a4634';
  context.fillRect(72, 270, 340, 276);
  context.fillStyle = '#4a2a20';
  context.fillRect(62, 254, 360, 18);
  for (const [rowIndex, top] of [304, 412].entries()) {
    for (const [columnIndex, left] of [102, 177, 252, 327].entries()) {
      context.fillStyle = rowIndex === 0 && columnIndex === 3 ? '#f59e48' : '#222b3a';
      context.fillRect(left, top, 52, 70);
    }
  }
}

function drawSmoke(context: CanvasRenderingContext2D, timeMs: number): void {
  for (let index = 0; index < 14; index += 1) {
    const progress = (index / 14 + timeMs / 12_000) % 1;
    const x = 360 + progress * 100 + Math.sin(index * 2.4) * 12;
    const y = 285 - progress * 320;
    const radius = 42 + progress * 80;
    const smoke = context.createRadialGradient(x, y, radius * 0.3, x, y, radius);
    smoke.addColorStop(0, 'rgba(38, 43, 50, 0.75)');
    smoke.addColorStop(1, 'rgba(38, 43, 50, 0)');
    context.fillStyle = smoke;
    context.fillRect(x - radius, y - radius, radius * 2, radius * 2);
  }
}

/** Draws a building with fire in one window, scaled to the canvas. */
export function drawScene(
  context: CanvasRenderingContext2D,
  timeMs: number,
  isMirrored: boolean,
): void {
  const { width } = context.canvas;
  const scale = width / SCENE_WIDTH;
  context.setTransform(isMirrored ? -scale : scale, 0, 0, scale, isMirrored ? width : 0, 0);
  drawSky(context);
  drawBuilding(context);
  drawSmoke(context, timeMs);
}
