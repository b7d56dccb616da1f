import FFT from 'fft.js';

export interface Spectrum {
  real: Float64Array;
  imaginary: Float64Array;
}

export interface FourierTransform {
  /** Zero-pads `samples` to the transform's size. */
  computeSpectrum(samples: ArrayLike<number>): Spectrum;
  /** Returns the real part of the inverse transform, scaled by 1 / size. */
  computeInverse(spectrum: Spectrum): Float64Array;
}

/** Adapts the interleaved complex arrays of fft.js. `size` is a power of two. */
export function createFourierTransform(size: number): FourierTransform {
  const fft = new FFT(size);
  const input = new Float64Array(2 * size);
  const output = new Float64Array(2 * size);

  function writeInput(real: ArrayLike<number>, imaginary: ArrayLike<number>): void {
    for (let index = 0; index < size; index++) {
      input[2 * index] = real[index] ?? 0;
      input[2 * index + 1] = imaginary[index] ?? 0;
    }
  }

  function readOutput(offset: 0 | 1): Float64Array {
    return new Float64Array(size).map((_, index) => output[2 * index + offset]);
  }

  return {
    computeSpectrum(samples) {
      writeInput(samples, []);
      fft.transform(output, input);
      return { real: readOutput(0), imaginary: readOutput(1) };
    },
    computeInverse({ real, imaginary }) {
      writeInput(real, imaginary);
      fft.inverseTransform(output, input);
      return readOutput(0);
    },
  };
}

export function computePowers({ real, imaginary }: Spectrum): Float64Array {
  return real.map((value, bin) => value ** 2 + imaginary[bin] ** 2);
}
