type Context = OffscreenCanvasRenderingContext2D;
type Rectangle = [x: number, y: number, width: number, height: number];

const SCENE_WIDTH = 400;
const SCENE_HEIGHT = 300;
const SKY_GRADIENTS = [
  { top: '#79B8DE', horizon: '#E2F0F4' },
  { top: '#AEBCC6', horizon: '#E8ECEE' },
  { top: '#86A3C9', horizon: '#FBDDB8' },
];
const VAN_SCALES = [1, 0.72, 1.15, 0.86];
const FACADE_COLORS = ['#E9D9BF', '#D9A98C', '#F0E9DD', '#B9C6C4', '#E3C08D', '#C58F7B', '#CBD2D9'];
const MARKING_COLOR = '#EFF1EC';
const TRIM_COLOR = '#1C2226';
const BLOCK_COUNT = 10;
/** Each block of the street appears this much smaller than the one in front of it. */
const BLOCK_SCALE = 0.74;

/** Draws a van beside a cycle lane. Coordinates are relative to the street's vanishing point. */
export function drawStreetScene(context: Context, sceneIndex: number): void {
  const { width, height } = context.canvas;
  context.translate(width * 0.56, height * 0.52);
  drawScaled(context, Math.max(width / SCENE_WIDTH, height / SCENE_HEIGHT), () => {
    drawSky(context, sceneIndex);
    drawRoad(context);
    for (let blockIndex = BLOCK_COUNT - 1; blockIndex >= 0; blockIndex--) {
      drawScaled(context, BLOCK_SCALE ** blockIndex, () => drawBlock(context, sceneIndex + blockIndex));
    }
    drawScaled(context, getCyclicItem(VAN_SCALES, sceneIndex), () => drawVan(context));
  });
}

function drawSky(context: Context, sceneIndex: number): void {
  const { top, horizon } = getCyclicItem(SKY_GRADIENTS, sceneIndex);
  const gradient = context.createLinearGradient(0, -160, 0, 0);
  gradient.addColorStop(0, top);
  gradient.addColorStop(1, horizon);
  context.fillStyle = gradient;
  context.fillRect(-240, -170, 480, 171);
  fillPath(context, '#B4C3CA', 'M-16 0v-13h8v-6h9v9h7v-5h8V0z');
}

function drawRoad(context: Context): void {
  fillRectangle(context, '#BDBDB6', [-240, 0, 480, 150]);
  fillPath(context, '#DEDED8', 'M0 0L-520 150H226z');
  fillPath(context, '#50585E', 'M0 0L-500 150H208z');
  fillPath(context, '#B65A4A', 'M0 0L52 150H190z');
  fillPath(context, MARKING_COLOR, 'M0 0L38 150H52z');
}

/** Draws a dash of the centre line, and a building on each side of the street. */
function drawBlock(context: Context, variant: number): void {
  fillPath(context, MARKING_COLOR, 'M-230 130h12l33-20h-10z');
  for (const side of [-1, 1]) {
    context.save();
    context.scale(side, 1);
    drawBuilding(context, 3 * variant + side + 1);
    if (variant % 2 === 0) {
      drawTree(context);
    }
    context.restore();
  }
}

function drawBuilding(context: Context, variant: number): void {
  const roofY = getCyclicItem([-250, -190, -250, -310], variant);
  const color = getCyclicItem(FACADE_COLORS, variant);
  fillRectangle(context, color, [240, roofY, 200, 48 - roofY]);
  fillRectangle(context, '#0000002B', [240, roofY, 200, 48 - roofY]);
  fillWall(context, color, [1, BLOCK_SCALE], [roofY, 48]);
  fillWall(context, '#00000040', [1, BLOCK_SCALE], [roofY, roofY + 8]);
  for (let windowY = roofY + 22; windowY < 20; windowY += 58) {
    for (const scale of [0.97, 0.885, 0.805]) {
      fillWall(context, '#587488', [scale, scale - 0.04], [windowY, windowY + 32]);
    }
  }
}

function drawTree(context: Context): void {
  fillRectangle(context, '#5A4A3E', [150, -50, 6, 90]);
  fillRectangle(context, '#3F7451', [118, -98, 70, 62], 31);
  fillRectangle(context, '#4F8A5A', [126, -120, 52, 52], 26);
  fillRectangle(context, '#69A066', [120, -102, 32, 32], 16);
}

function drawVan(context: Context): void {
  fillPath(context, '#343B40', 'M-108 94H6L4 62H-70z');
  fillRectangle(context, TRIM_COLOR, [-98, 62, 17, 30], 4);
  fillRectangle(context, TRIM_COLOR, [-19, 62, 17, 30], 4);
  fillRectangle(context, '#F5F6F4', [-102, -42, 104, 118], 12);
  fillRectangle(context, '#CDD2D3', [-50.5, -34, 1, 100]);
  fillRectangle(context, TRIM_COLOR, [-103, 66, 106, 12], 4);
  fillRectangle(context, TRIM_COLOR, [-46, 24, 12, 3], 1.5);
  fillRectangle(context, '#E0392B', [-60, -39, 20, 3], 1.5);
  for (const windowX of [-92, -47]) {
    fillRectangle(context, '#2E414D', [windowX, -27, 39, 36], 5);
    fillRectangle(context, '#4F6978', [windowX + 5, -23, 29, 3], 1.5);
  }
  for (const lightX of [-99, -12]) {
    fillRectangle(context, '#E0392B', [lightX, 30, 11, 26], 3);
    fillRectangle(context, '#F6B35A', [lightX, 41, 11, 6]);
  }
  fillRectangle(context, TRIM_COLOR, [-73, 48, 46, 13], 2);
  fillRectangle(context, '#FFFFFF', [-72, 49, 44, 11], 1);
  fillRectangle(context, '#1F4BA5', [-72, 49, 4, 11]);
  context.fillStyle = TRIM_COLOR;
  context.font = 'bold 8px sans-serif';
  context.fillText('B-AB 123', -66.5, 57.4, 37);
}

/** Fills a rectangle on the building line. `near` and `far` are the perspective scales of its two ends. */
function fillWall(
  context: Context,
  color: string,
  [near, far]: [number, number],
  [top, bottom]: [number, number],
): void {
  fillPath(context, color, `M${240 * near} ${top * near}V${bottom * near}L${240 * far} ${bottom * far}V${top * far}z`);
}

function fillPath(context: Context, color: string, svgPath: string): void {
  context.fillStyle = color;
  context.fill(new Path2D(svgPath));
}

function fillRectangle(context: Context, color: string, rectangle: Rectangle, radius = 0): void {
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(...rectangle, radius);
  context.fill();
}

function drawScaled(context: Context, scale: number, drawContent: () => void): void {
  context.save();
  context.scale(scale, scale);
  drawContent();
  context.restore();
}

function getCyclicItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length] as Item;
}
