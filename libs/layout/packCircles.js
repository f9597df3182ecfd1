// Circles occupy alternate cells of a grid, like the black squares of a chessboard.
// Two columns give a zigzag; more columns give hexagonal packing.
const COLUMN_COUNTS = [2, 3, 4, 5];
const BISECTION_STEP_COUNT = 20;

function createGrid(circleCount, columnCount) {
  const cells = [];
  for (let row = 0; cells.length < circleCount; row += 1) {
    for (let column = row % 2; column < columnCount && cells.length < circleCount; column += 2) {
      cells.push({ row, column });
    }
  }
  const lastColumn = Math.max(...cells.map((cell) => cell.column));
  return { cells, lastColumn, lastRow: cells[cells.length - 1].row };
}

/** Returns the column and row pitch that spread circles of `diameter` over the whole area. */
function getMaxPitch({ lastColumn, lastRow }, diameter, width, height) {
  return {
    x: (width - diameter) / Math.max(lastColumn, 1),
    y: (height - diameter) / Math.max(lastRow, 1)
  };
}

/** Circles in one row or one column are two cells apart, which needs half a diameter of pitch. */
function getMinPitch({ lastColumn, lastRow }, diameter) {
  return { x: lastColumn > 1 ? diameter / 2 : 0, y: lastRow > 1 ? diameter / 2 : 0 };
}

function findMaxDiameter(grid, width, height) {
  let lowerDiameter = 0;
  let upperDiameter = Math.min(width, height);
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const diameter = (lowerDiameter + upperDiameter) / 2;
    const pitch = getMaxPitch(grid, diameter, width, height);
    const minPitch = getMinPitch(grid, diameter);
    const hasOverlap =
      pitch.x < minPitch.x || pitch.y < minPitch.y || Math.hypot(pitch.x, pitch.y) < diameter;
    if (hasOverlap) upperDiameter = diameter;
    else lowerDiameter = diameter;
  }
  return lowerDiameter;
}

/** Returns the smallest pitch at which diagonal neighbors do not overlap. */
function getCompactPitch(grid, diameter, width, height) {
  const getOtherLeg = (leg) => Math.sqrt(Math.max(diameter ** 2 - leg ** 2, 0));
  const minPitch = getMinPitch(grid, diameter);
  const x = Math.max(minPitch.x, getOtherLeg(getMaxPitch(grid, diameter, width, height).y));
  return { x, y: Math.max(minPitch.y, getOtherLeg(x)) };
}

/** Returns `{ diameter, centers }` for the largest equal circles, centered in the area. */
export function packCircles(circleCount, width, height) {
  if (width > height) {
    const { diameter, centers } = packCircles(circleCount, height, width);
    return { diameter, centers: centers.map(({ x, y }) => ({ x: y, y: x })) };
  }
  const grids = COLUMN_COUNTS.map((columnCount) => createGrid(circleCount, columnCount));
  const diameters = grids.map((grid) => findMaxDiameter(grid, width, height));
  const diameter = Math.max(...diameters);
  const grid = grids[diameters.indexOf(diameter)];
  const pitch = getCompactPitch(grid, diameter, width, height);
  const centers = grid.cells.map(({ row, column }) => ({
    x: width / 2 + (column - grid.lastColumn / 2) * pitch.x,
    y: height / 2 + (row - grid.lastRow / 2) * pitch.y
  }));
  return { diameter, centers };
}
