// Writes dist/models/ from the packaged PP-OCRv4 models. All take `x`, grey scaled to [-1, 1], and have one output.
//   detect.onnx     [1, 1, height, width], both multiples of 32  ->  text probabilities [1, 1, height, width]
//   recognize.onnx  [count, 1, 24 to 48, width]                      ->  class probabilities [count, width / 8, classes]
//   glance.onnx     the same, for heights of 24 to 32, in little more than half the time
//   alphabet.json   each class's character: "" for the CTC blank at index 0, then printable ASCII with the space
import { copyFileSync, readFileSync } from 'node:fs';
import { writeServed } from '../writeServed';
import { deriveDetector } from './detector';
import { PACKAGED, readDictionary } from './packaged';
import { asciiClasses, deriveRecognizer } from './recognizer';
import { slimRecognizer } from './slim';
import { drawSpecimens } from './specimens';

const SPECIMENS = 220;

async function build(): Promise<void> {
  const classes = asciiClasses(readDictionary());
  const recognizer = deriveRecognizer(readFileSync(PACKAGED.recognizer), classes);
  const files = {
    'detect.onnx': deriveDetector(readFileSync(PACKAGED.detector)),
    'recognize.onnx': recognizer,
    'glance.onnx': await slimRecognizer(recognizer, await drawSpecimens(SPECIMENS)),
    'alphabet.json': JSON.stringify(classes.map(({ character }) => character)),
  };
  for (const [name, content] of Object.entries(files)) writeServed(`dist/models/${name}`, content);
  for (const name of ['NOTICE.txt', 'LICENSE.txt']) copyFileSync(`scripts/models/${name}`, `dist/models/${name}`);
}

void build();
