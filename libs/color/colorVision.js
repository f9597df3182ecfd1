import { getRelativeLuminance } from './contrast';
import { convertHexToLinearRgb, convertLinearRgbToHex } from './linearRgb';

// Matrices over linear RGB at severity 1.0, from Machado, Oliveira and Fernandes (2009),
// "A Physiologically-based Model for Simulation of Color Vision Deficiency".
const MATRICES = {
  protanopia: [
    [0.152286, 1.052583, -0.204868],
    [0.114503, 0.786281, 0.099216],
    [-0.003882, -0.048116, 1.051998]
  ],
  deuteranopia: [
    [0.367322, 0.860646, -0.227968],
    [0.280085, 0.672501, 0.047413],
    [-0.01182, 0.04294, 0.968881]
  ],
  tritanopia: [
    [1.255528, -0.076749, -0.178779],
    [-0.078411, 0.930809, 0.147602],
    [0.004733, 0.691367, 0.3039]
  ]
};

export const DEFICIENCIES = Object.keys(MATRICES);
export const SIMULATIONS = [...DEFICIENCIES, 'grayscale'];

/** Returns `hex` as it appears under `simulation`, which is one of SIMULATIONS. */
export function simulateColorVision(hex, simulation) {
  if (simulation === 'grayscale') {
    const luminance = getRelativeLuminance(hex);
    return convertLinearRgbToHex({ r: luminance, g: luminance, b: luminance });
  }
  const color = convertHexToLinearRgb(hex);
  const [r, g, b] = MATRICES[simulation].map(
    (row) => row[0] * color.r + row[1] * color.g + row[2] * color.b
  );
  return convertLinearRgbToHex({ r, g, b });
}
