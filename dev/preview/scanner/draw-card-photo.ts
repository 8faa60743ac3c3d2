import type { Size } from '@/core/device/card-scanner';

/** An ID-1 card in tenths of a millimetre, the unit of everything drawn on it. */
const CARD_WIDTH = 856;
const CARD_HEIGHT = 540;
const CARD_MARGIN = 56;

export interface CardDesign {
  /** The card number as printed, with any separators. */
  readonly printedNumber: string;
  /** A CSS `font` value. */
  readonly numberFont: string;
  readonly numberBaselineY: number;
  readonly inkColor: string;
  readonly gradientColors: readonly [string, string];
}

export interface Shot {
  readonly tableColor: string;
  /** The card's width as a fraction of the photo's. */
  readonly cardWidthRatio: number;
  readonly rotationDegrees: number;
  /** Horizontal shear, which approximates a tilted phone. */
  readonly shear: number;
  /** Offset of the card's centre from the photo's centre, in pixels. */
  readonly offset: readonly [number, number];
  readonly blurRadius: number;
  readonly brightness: number;
  readonly glareOpacity: number;
  /** Position of the glare, as fractions of the photo's width and height. */
  readonly glareCenter: readonly [number, number];
}

export function createPhotoContext({ width, height }: Size): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (context === null) throw new Error(`No 2D context for a photo of ${width} x ${height}`);
  return context;
}

function drawArtwork(context: CanvasRenderingContext2D, design: CardDesign): void {
  const gradient = context.createLinearGradient(0, 0, CARD_WIDTH, CARD_HEIGHT);
  design.gradientColors.forEach((color, index) => gradient.addColorStop(index, color));
  context.fillStyle = gradient;
  context.fillRect(0, 0, CARD_WIDTH, CARD_HEIGHT);
  context.strokeStyle = design.inkColor;
  context.lineWidth = 46;
  context.globalAlpha = 0.1;
  for (const radius of [150, 260, 370]) {
    context.beginPath();
    context.arc(CARD_WIDTH - 70, CARD_HEIGHT - 30, radius, 0, 2 * Math.PI);
    context.stroke();
  }
  context.globalAlpha = 1;
}

function drawCard(context: CanvasRenderingContext2D, design: CardDesign): void {
  context.beginPath();
  context.roundRect(0, 0, CARD_WIDTH, CARD_HEIGHT, 32);
  context.clip();
  drawArtwork(context, design);
  context.fillStyle = design.inkColor;
  context.font = 'bold 58px sans-serif';
  context.fillText('CITY TRANSIT', CARD_MARGIN, 112);
  context.font = '24px sans-serif';
  context.fillText('Valid until 12/34 · Help line 0800 555 0199', CARD_MARGIN, 496);
  context.font = design.numberFont;
  const maxWidth = CARD_WIDTH - 2 * CARD_MARGIN;
  context.fillText(design.printedNumber, CARD_MARGIN, design.numberBaselineY, maxWidth);
}

function drawGlare(context: CanvasRenderingContext2D, shot: Shot): void {
  const { width, height } = context.canvas;
  const [x, y] = [shot.glareCenter[0] * width, shot.glareCenter[1] * height];
  const gradient = context.createRadialGradient(x, y, 0, x, y, width * 0.4);
  gradient.addColorStop(0, `rgb(255 255 255 / ${shot.glareOpacity})`);
  gradient.addColorStop(1, 'rgb(255 255 255 / 0)');
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, height);
}

/** Draws a synthetic photo of a transit card on a table. */
export function drawCardPhoto(
  size: Size,
  design: CardDesign,
  shot: Shot,
): CanvasRenderingContext2D {
  const scene = createPhotoContext(size);
  scene.fillStyle = shot.tableColor;
  scene.fillRect(0, 0, size.width, size.height);

  const scale = (size.width * shot.cardWidthRatio) / CARD_WIDTH;
  scene.save();
  scene.translate(size.width / 2 + shot.offset[0], size.height / 2 + shot.offset[1]);
  scene.rotate((shot.rotationDegrees * Math.PI) / 180);
  scene.transform(scale, 0, shot.shear * scale, scale, 0, 0);
  scene.translate(-CARD_WIDTH / 2, -CARD_HEIGHT / 2);
  drawCard(scene, design);
  scene.restore();
  drawGlare(scene, shot);

  const photo = createPhotoContext(size);
  photo.filter = `blur(${shot.blurRadius}px) brightness(${shot.brightness})`;
  photo.drawImage(scene.canvas, 0, 0);
  return photo;
}
