// Writes dist/models/ from the packaged PP-OCRv4 models. Both take `x`, grey scaled to [-1, 1], and have one output.
//   detect.onnx     [1, 1, height, width], both multiples of 32  ->  text probabilities [1, 1, height, width]
//   recognize.onnx  [count, 1, 24 to 48, width]                      ->  class probabilities [count, width / 8, classes]
//   alphabet.json   each class's character: "" for the CTC blank at index 0, then printable ASCII with the space
import { copyFileSync, readFileSync } from 'node:fs';
import { writeServed } from '../writeServed';
import { deriveDetector } from './detector';
import { PACKAGED, readDictionary } from './packaged';
import { asciiClasses, deriveRecognizer } from './recognizer';

const classes = asciiClasses(readDictionary());
const files = {
  'detect.onnx': deriveDetector(readFileSync(PACKAGED.detector)),
  'recognize.onnx': deriveRecognizer(readFileSync(PACKAGED.recognizer), classes),
  'alphabet.json': JSON.stringify(classes.map(({ character }) => character)),
};

for (const [name, content] of Object.entries(files)) writeServed(`dist/models/${name}`, content);
for (const name of ['NOTICE.txt', 'LICENSE.txt']) copyFileSync(`scripts/models/${name}`, `dist/models/${name}`);
