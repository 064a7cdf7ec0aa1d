import { fileURLToPath } from 'node:url';
import { openSafetensors } from '../onnx/safetensors.js';

/** One of this folder's fitted projections, as a function from features to a point. No features give the origin. */
export function openProjection(name) {
  const file = openSafetensors(
    fileURLToPath(new URL(`${name}.safetensors`, import.meta.url)),
  );
  const [centre, directions] = ['centre', 'directions'].map(file.read);
  file.close();
  const [size, width] = directions.shape;
  return features =>
    Array.from({ length: size }, (_, row) =>
      (features ?? []).reduce(
        (sum, value, i) =>
          sum + (value - centre.data[i]) * directions.data[row * width + i],
        0,
      ),
    );
}
