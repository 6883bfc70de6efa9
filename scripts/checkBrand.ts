import { readBrand } from './readBrand';

readBrand();
