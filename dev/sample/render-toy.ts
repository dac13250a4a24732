const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
// getBBox ignores strokes, so the view box needs room for the outline.
const OUTLINE_MARGIN = 2;

export function measureDrawing(drawing: string): DOMRect {
  const svg = document.body.appendChild(document.createElementNS(SVG_NAMESPACE, 'svg'));
  svg.innerHTML = drawing;
  const { x, y, width, height } = svg.getBBox();
  svg.remove();
  return new DOMRect(
    x - OUTLINE_MARGIN,
    y - OUTLINE_MARGIN,
    width + 2 * OUTLINE_MARGIN,
    height + 2 * OUTLINE_MARGIN,
  );
}

/** Renders SVG elements as a tightly cropped, transparent PNG. */
export async function renderToy(drawing: string, longEdge: number): Promise<Uint8Array> {
  const { x, y, width, height } = measureDrawing(drawing);
  const svg = `<svg xmlns="${SVG_NAMESPACE}" viewBox="${x} ${y} ${width} ${height}" stroke="#54382B"
    stroke-width="1.6" stroke-linecap="round" stroke-linejoin="round">${drawing}</svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();

  const scale = longEdge / Math.max(width, height);
  const canvas = new OffscreenCanvas(Math.round(width * scale), Math.round(height * scale));
  canvas
    .getContext('2d', { willReadFrequently: true })
    ?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}
