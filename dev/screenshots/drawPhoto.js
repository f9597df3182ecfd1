function drawHarbor({ width, height }) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  const unit = Math.min(width, height) / 100;
  const horizon = height * 0.6;

  function fillGradient(top, bottom, colors) {
    const gradient = context.createLinearGradient(0, top, 0, bottom);
    colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
    context.fillStyle = gradient;
    context.fillRect(0, top, width, bottom - top);
  }

  function fillPath(color, pathData) {
    context.fillStyle = color;
    context.fill(new Path2D(pathData));
  }

  fillGradient(0, horizon, ['#3B4A7A', '#8E93B5', '#F2BC7E', '#F8DDA8']);
  context.fillStyle = '#FFF3D6';
  context.arc(width * 0.68, horizon - 14 * unit, 9 * unit, 0, 2 * Math.PI);
  context.fill();
  fillPath(
    '#6B5A7E',
    `M0 ${horizon}v${-22 * unit}Q${width * 0.25} ${horizon - 30 * unit} ${width * 0.62} ${horizon}`
  );
  fillPath(
    '#2C3355',
    `M${width} ${horizon}v${-12 * unit}Q${width * 0.8} ${horizon - 10 * unit} ${width * 0.5} ${horizon}`
  );
  fillGradient(horizon, height, ['#3F7C85', '#1E3A5F', '#101C33']);

  context.setTransform(unit, 0, 0, unit, width * 0.33, height * 0.8);
  fillPath('#E0352B', 'M0 -2V-30Q12 -16 13 -2Z');
  fillPath('#F3E3C3', 'M-1.5 -2V-24L-11 -2Z');
  fillPath('#0C1220', 'M-14 0H16L11 5H-10Z');

  return canvas
    .convertToBlob({ type: 'image/jpeg' })
    .then((blob) => blob.arrayBuffer())
    .then((buffer) => [...new Uint8Array(buffer)]);
}

/** Resolves to a JPEG of a sailboat at dusk, drawn in `page` at `{ width, height }`. */
export async function drawPhoto(page, size) {
  return Buffer.from(await page.evaluate(drawHarbor, size));
}
