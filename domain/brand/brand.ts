import brand from '../../brand/brand.json';
import type { Brand } from './brandSchema';

/** Every build has checked it. */
export const BRAND: Brand = brand;
