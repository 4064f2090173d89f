export interface RgbaImage {
  width: number;
  height: number;
  data: Uint8ClampedArray<ArrayBuffer>;
}

/** A 0xRRGGBB color, and the strength of its texture from 0 to 1. */
export type Material = readonly [color: number, roughness: number];

/** Returns a deterministic value from -0.5 to 0.5 for a grid cell. */
function computeNoise(column: number, row: number): number {
  const hash = Math.imul(column, 374_761_393) + Math.imul(row, 668_265_263);
  return ((Math.imul(hash ^ (hash >>> 13), 1_274_126_177) >>> 8) & 255) / 255 - 0.5;
}

/** Fills textured shapes in Node and in a browser. Coordinates run from 0 to 100 on both axes. */
export class PixelCanvas implements RgbaImage {
  readonly data: Uint8ClampedArray<ArrayBuffer>;

  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    this.data = new Uint8ClampedArray(width * height * 4).fill(255);
  }

  fillRectangle(
    material: Material,
    left: number,
    top: number,
    width: number,
    height: number,
  ): void {
    this.fillRows(material, top, top + height, () => [left, left + width]);
  }

  /** Each edge is horizontal, and given as its center and width. */
  fillTrapezoid(
    material: Material,
    [topX, topY, topWidth]: readonly [x: number, y: number, width: number],
    [bottomX, bottomY, bottomWidth]: readonly [x: number, y: number, width: number],
  ): void {
    this.fillRows(material, topY, bottomY, (fraction) => {
      const centerX = topX + (bottomX - topX) * fraction;
      const halfWidth = (topWidth + (bottomWidth - topWidth) * fraction) / 2;
      return [centerX - halfWidth, centerX + halfWidth];
    });
  }

  fillEllipse(material: Material, x: number, y: number, radiusX: number, radiusY: number): void {
    this.fillRows(material, y - radiusY, y + radiusY, (fraction) => {
      const halfWidth = radiusX * Math.sqrt(1 - (2 * fraction - 1) ** 2);
      return [x - halfWidth, x + halfWidth];
    });
  }

  private fillRows(
    material: Material,
    top: number,
    bottom: number,
    getSpan: (fraction: number) => [left: number, right: number],
  ): void {
    const topRow = Math.round((top * this.height) / 100);
    const bottomRow = Math.round((bottom * this.height) / 100);
    for (let row = Math.max(0, topRow); row < Math.min(this.height, bottomRow); row += 1) {
      const fraction = (row - topRow) / (bottomRow - topRow);
      const [left, right] = getSpan(fraction).map((x) => Math.round((x * this.width) / 100));
      for (let column = Math.max(0, left); column < Math.min(this.width, right); column += 1) {
        // Light falls from above.
        this.setPixel(material, column, row, 1.12 - 0.3 * fraction);
      }
    }
  }

  private setPixel([color, roughness]: Material, column: number, row: number, light: number): void {
    const noise = computeNoise(column >> 1, row >> 1) + computeNoise(column >> 3, row >> 3) / 2;
    const brightness = light * (1 + roughness * noise);
    const offset = (row * this.width + column) * 4;
    this.data[offset] = (color >> 16) * brightness;
    this.data[offset + 1] = ((color >> 8) & 255) * brightness;
    this.data[offset + 2] = (color & 255) * brightness;
  }
}
