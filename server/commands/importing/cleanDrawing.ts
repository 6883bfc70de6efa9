import { optimize, type CustomPlugin, type XastElement } from 'svgo';
import { Problem } from './problems';

/** A phone stores a drawing as one record. */
const MAX_DRAWING_BYTES = 300 * 1024;
const MAX_DEPTH = 50;
const MAX_STYLE_RULES = 300;

const words = (list: string) => new Set(list.split(/\s+/));
const ELEMENTS = words('svg g defs path rect circle ellipse line polyline polygon text tspan clipPath linearGradient radialGradient stop');
const ATTRIBUTES = words(`id viewBox transform d points x y x1 y1 x2 y2 dx dy cx cy r rx ry fx fy width height opacity color display
  fill fill-opacity fill-rule stroke stroke-width stroke-opacity stroke-linecap stroke-linejoin stroke-miterlimit stroke-dasharray
  clip-path clip-rule clipPathUnits offset stop-color stop-opacity gradientUnits gradientTransform
  font-size font-weight font-style text-anchor letter-spacing`);
/** Editors' notes, which draw nothing. */
const NOTES = words('title desc metadata style');

/** Numbers, names, colours and transforms, or a reference to a gradient or clip of the same file. */
const isPlainValue = (value: string) => /^url\(#[\w.-]+\)$/.test(value) || (/^[\w\s#%.,()+-]*$/.test(value) && !/url/i.test(value));

/** Runs before the styles are applied, which takes time for every rule and every level. */
const boundWork: CustomPlugin = {
  name: 'boundWork',
  fn() {
    let [depth, rules] = [0, 0];
    const countRules = ({ value }: { value: string }, parent: { type: string; name?: string }) => {
      if (parent.name !== 'style') return;
      // Each further one multiplies the work by the number of siblings.
      if (/~[^{},]*~/.test(value)) throw new Problem('has a style rule with more than one ~; export it with presentation attributes');
      rules += value.split(/[{,]/).length - 1;
      if (rules > MAX_STYLE_RULES)
        throw new Problem(`has more than ${MAX_STYLE_RULES} style rules; export it with presentation attributes`);
    };
    return {
      element: {
        enter() {
          if (++depth > MAX_DEPTH) throw new Problem(`nests more than ${MAX_DEPTH} levels deep`);
        },
        exit: () => void depth--,
      },
      text: { enter: countRules },
      cdata: { enter: countRules },
    };
  },
};

function keepPlainAttributes(element: XastElement): void {
  const kept = Object.entries(element.attributes).filter(([name]) => ATTRIBUTES.has(name));
  const odd = kept.find(([name, value]) => name !== 'id' && !isPlainValue(value));
  if (odd) throw new Problem(`the ${odd[0]} of a <${element.name}> is not a plain value`);
  element.attributes = Object.fromEntries(kept.filter(([, value]) => isPlainValue(value)));
}

/** Only what is listed above survives, so no script, event handler, link or outside resource does. */
const keepShapes = (size: { width: number; height: number }): CustomPlugin => ({
  name: 'keepShapes',
  fn: () => ({
    root: {
      enter(root) {
        const [svg, ...others] = root.children.filter(child => child.type === 'element');
        if (svg?.name !== 'svg' || others.length > 0) throw new Problem('is not an SVG drawing');
        root.children = [svg];
      },
    },
    element: {
      enter(element, parent) {
        if (!ELEMENTS.has(element.name)) throw new Problem(`has a <${element.name}>; a drawing may hold only shapes, text and gradients`);
        keepPlainAttributes(element);
        element.children = element.children.filter(
          child => child.type === 'text' || (child.type === 'element' && !NOTES.has(child.name) && !child.name.includes(':'))
        );
        if (parent.type !== 'root') return;
        const { width, height, x: _x, y: _y, ...rest } = element.attributes;
        const viewBox = `0 0 ${parseFloat(width ?? '') || size.width} ${parseFloat(height ?? '') || size.height}`;
        element.attributes = { xmlns: 'http://www.w3.org/2000/svg', viewBox, ...rest };
      },
    },
  }),
});

/** Rewrites a floor's drawing as shapes and text alone. Its time and memory are not bounded, so an import goes through `rewriteDrawing`. */
export function cleanDrawing(source: Buffer, size: { width: number; height: number }): Buffer {
  const text = new TextDecoder().decode(source);
  if (text.includes('<!ENTITY')) throw new Problem('declares XML entities; save it as plain SVG');
  let cleaned: string;
  try {
    const applyStyles = { name: 'inlineStyles', params: { onlyMatchedOnce: false, removeMatchedSelectors: false } } as const;
    cleaned = optimize(text, { plugins: [boundWork, applyStyles, 'convertStyleToAttrs', keepShapes(size)] }).data;
  } catch (error) {
    throw error instanceof Problem ? error : new Problem(`is not valid SVG (${(error as Error).message.split('\n')[0]})`);
  }
  if (Buffer.byteLength(cleaned) > MAX_DRAWING_BYTES)
    throw new Problem(`has more than ${MAX_DRAWING_BYTES / 1024} KB of shapes; simplify it`);
  return Buffer.from(cleaned);
}
