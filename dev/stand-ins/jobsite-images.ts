import { PixelCanvas, type Material, type RgbaImage } from "./pixel-canvas";

const SKY: Material = [0xa9cdee, 0];
const TREES: Material = [0x35552e, 0.5];
const GRASS: Material = [0x64853b, 0.4];
const SOIL: Material = [0x86623f, 0.4];
const SHADOW: Material = [0x2e2218, 0.4];
const ASPHALT: Material = [0x62656a, 0.25];
const CONCRETE: Material = [0xbdb9b0, 0.12];
const STEEL: Material = [0x2b2e33, 0.1];
const YELLOW: Material = [0xf0be1c, 0.04];
const ORANGE: Material = [0xf26a1b, 0.04];
const WHITE: Material = [0xf0f0ec, 0.04];

function drawHorizon(canvas: PixelCanvas): void {
  canvas.fillRectangle(SKY, 0, 0, 100, 40);
  for (let x = 0; x <= 100; x += 9) canvas.fillEllipse(TREES, x, 36, 7, 7 + ((x * 7) % 8));
  canvas.fillRectangle(GRASS, 0, 38, 100, 62);
}

function drawCone(canvas: PixelCanvas, x: number, y: number, size: number): void {
  canvas.fillRectangle(STEEL, x - size * 0.25, y, size * 0.5, size * 0.08);
  canvas.fillTrapezoid(ORANGE, [x, y - size, size * 0.06], [x, y, size * 0.36]);
  canvas.fillTrapezoid(
    WHITE,
    [x, y - size * 0.65, size * 0.165],
    [x, y - size * 0.45, size * 0.225],
  );
}

function drawFlag(canvas: PixelCanvas, material: Material, x: number, y: number): void {
  canvas.fillRectangle(STEEL, x, y - 20, 0.4, 20);
  canvas.fillRectangle(material, x, y - 20, 7, 7);
}

function drawRig(canvas: PixelCanvas): void {
  drawHorizon(canvas);
  canvas.fillEllipse(SOIL, 22, 84, 17, 9);
  canvas.fillEllipse(SHADOW, 22, 84, 10, 5);
  canvas.fillRectangle(YELLOW, 46, 42, 36, 26);
  canvas.fillRectangle(STEEL, 69, 46, 10, 11);
  canvas.fillTrapezoid(STEEL, [63, 67, 44], [63, 78, 36]);
  for (let x = 49; x < 80; x += 7) canvas.fillEllipse(ASPHALT, x, 72.5, 2.4, 3.2);
  canvas.fillTrapezoid(ASPHALT, [36, 68, 2], [21, 85, 2]);
  canvas.fillTrapezoid(STEEL, [72, 28, 9], [33, 71, 9]);
  drawCone(canvas, 88, 92, 24);
}

function drawPothole(canvas: PixelCanvas): void {
  canvas.fillRectangle(GRASS, 0, 0, 100, 100);
  canvas.fillEllipse(SOIL, 50, 56, 36, 36);
  canvas.fillEllipse(SHADOW, 50, 58, 25, 25);
  canvas.fillRectangle(YELLOW, 25.4, 55, 49.2, 8);
  canvas.fillRectangle(WHITE, 55, 8, 3.5, 47);
  for (let y = 10; y < 55; y += 4) canvas.fillRectangle(STEEL, 55, y, 2, 0.7);
  drawFlag(canvas, YELLOW, 16, 32);
}

function drawConduit(canvas: PixelCanvas): void {
  drawHorizon(canvas);
  canvas.fillTrapezoid(SOIL, [54, 42, 18], [46, 100, 86]);
  canvas.fillTrapezoid(SHADOW, [54, 46, 8], [46, 100, 46]);
  canvas.fillTrapezoid(ORANGE, [53, 48, 1.6], [39, 100, 8]);
  canvas.fillTrapezoid(ORANGE, [55, 48, 1.6], [52, 100, 8]);
  drawFlag(canvas, ORANGE, 76, 62);
}

function drawVault(canvas: PixelCanvas): void {
  canvas.fillRectangle(GRASS, 0, 0, 100, 100);
  canvas.fillRectangle(CONCRETE, 0, 0, 100, 14);
  canvas.fillTrapezoid(CONCRETE, [46, 26, 50], [46, 90, 66]);
  canvas.fillTrapezoid(SHADOW, [46, 32, 42], [46, 83, 54]);
  for (const radius of [18, 13.5]) {
    canvas.fillEllipse(ORANGE, 46, 59, radius, radius);
    canvas.fillEllipse(SHADOW, 46, 59, radius - 2.5, radius - 2.5);
  }
  canvas.fillTrapezoid(ASPHALT, [98, 30, 40], [110, 88, 52]);
}

function drawLaneClosure(canvas: PixelCanvas): void {
  drawHorizon(canvas);
  canvas.fillTrapezoid(ASPHALT, [50, 38, 12], [50, 100, 150]);
  canvas.fillTrapezoid(YELLOW, [49, 38, 0.3], [14, 100, 2.5]);
  canvas.fillRectangle(STEEL, 75.5, 40, 1, 20);
  canvas.fillTrapezoid(ORANGE, [76, 16, 0], [76, 29, 20]);
  canvas.fillTrapezoid(ORANGE, [76, 29, 20], [76, 42, 0]);
  drawCone(canvas, 59, 52, 12);
  drawCone(canvas, 53, 67, 23);
  drawCone(canvas, 38, 92, 42);
}

function drawPavementPatch(canvas: PixelCanvas): void {
  canvas.fillRectangle(GRASS, 0, 0, 100, 18);
  canvas.fillRectangle(CONCRETE, 0, 18, 100, 11);
  canvas.fillRectangle(ASPHALT, 0, 29, 100, 71);
  canvas.fillTrapezoid(WHITE, [46, 41, 46], [44, 87, 64]);
  canvas.fillTrapezoid([0x2a2b2e, 0.5], [46, 42.5, 44], [44, 85, 60]);
  drawCone(canvas, 80, 56, 36);
}

const SUBJECT_DRAWINGS = {
  rig: drawRig,
  pothole: drawPothole,
  conduit: drawConduit,
  vault: drawVault,
  laneClosure: drawLaneClosure,
  pavementPatch: drawPavementPatch,
};

export type JobsiteSubject = keyof typeof SUBJECT_DRAWINGS;
export const JOBSITE_SUBJECTS = Object.keys(SUBJECT_DRAWINGS) as JobsiteSubject[];

export function drawJobsiteImage(subject: JobsiteSubject): RgbaImage {
  const canvas = new PixelCanvas(960, 720);
  SUBJECT_DRAWINGS[subject](canvas);
  return canvas;
}
