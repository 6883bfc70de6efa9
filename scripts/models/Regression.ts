import { best, sum } from '../../reader/statistics';
import { sumOver, tensor, vector, withoutVanished } from './convolution';

/** All that least squares needs to know of its samples. The products are of values less their means, a row for each input. */
export interface Moments {
  inputMeans: Float64Array;
  outputMeans: Float64Array;
  amongInputs: Float32Array;
  withOutputs: Float32Array;
}

/** Keeps an input that never varies from dividing by zero, as a share of the mean variance. */
const LEAST_VARIANCE = 1e-7;

/** A least-squares fit of outputs on inputs, from which inputs can be dropped one by one, by the sweep operator. */
export class Regression {
  /** The inputs still in use. */
  kept: number[];
  /** For each kept input, its row of the inverse of `amongInputs`, and then its weight for each output. */
  private readonly rows: Float64Array[];

  /** `ridge` draws the weights towards zero, as if each input carried noise with this share of its variance. */
  constructor(
    private readonly moments: Moments,
    ridge: number
  ) {
    const { inputMeans, outputMeans, amongInputs, withOutputs } = moments;
    const [inputs, outputs] = [inputMeans.length, outputMeans.length];
    const floor = (LEAST_VARIANCE * sumOver(inputs, input => amongInputs[input * (inputs + 1)]!)) / inputs;
    this.kept = [...inputMeans.keys()];
    this.rows = this.kept.map(input => {
      const row = new Float64Array(inputs + outputs);
      row.set(amongInputs.subarray(input * inputs, (input + 1) * inputs));
      row.set(withOutputs.subarray(input * outputs, (input + 1) * outputs), inputs);
      row[input] = row[input]! * (1 + ridge) + floor;
      return row;
    });
    for (const input of this.kept) this.sweep(input);
  }

  /** Drops the inputs that the others best stand in for, weighing each output's error by its importance. */
  keepOnly(count: number, importance: Float64Array = this.moments.outputMeans.map(() => 1)): void {
    const lossWithout = (input: number) => {
      const weights = this.rows[input]!.subarray(this.rows.length);
      let loss = 0;
      for (let output = 0; output < weights.length; output++) loss += importance[output]! * weights[output]! * weights[output]!;
      return loss / this.rows[input]![input]!;
    };
    while (this.kept.length > count) {
      const dropped = best(this.kept, input => -lossWithout(input))!;
      this.sweep(dropped);
      this.kept = this.kept.filter(input => input !== dropped);
    }
  }

  /** The fit as a 1×1 Conv over the kept inputs. */
  toConv() {
    const { inputMeans, outputMeans } = this.moments;
    const weight = (output: number, input: number) => this.rows[input]![this.rows.length + output]!;
    return {
      kernel: withoutVanished(tensor([outputMeans.length, this.kept.length, 1, 1], (to, from) => weight(to, this.kept[from]!))),
      bias: vector(outputMeans.length, to => outputMeans[to]! - sum(this.kept.map(input => weight(to, input) * inputMeans[input]!))),
    };
  }

  /** Brings an input into the fit, or takes it out again. */
  private sweep(input: number): void {
    const pivotRow = this.rows[input]!;
    const pivot = pivotRow[input]!;
    for (const other of this.kept) {
      if (other === input) continue;
      const row = this.rows[other]!;
      const factor = row[input]! / pivot;
      for (let column = 0; column < row.length; column++) row[column]! -= factor * pivotRow[column]!;
      row[input] = -factor;
    }
    pivotRow[input] = 1;
    for (let column = 0; column < pivotRow.length; column++) pivotRow[column]! /= pivot;
  }
}
