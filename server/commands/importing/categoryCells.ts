import type { Category } from '../../../domain/common/category';
import { createLookup } from './words';

const list = (words: string) => words.trim().split(/,\s*/);

/** A trade that fits none of the six, or two of them, such as a bank or electronics, is left for the operator to map. */
const categoryNamed = createLookup<Category>({
  home_living: list(`home, living, home and living, home decor, home furnishing, home appliances, houseware, furniture, furnitur, mebel,
    meubel, perabot, perabotan, perabot rumah, perabot rumah tangga, perlengkapan rumah, perlengkapan rumah tangga, peralatan rumah,
    peralatan rumah tangga, rumah tangga, dekorasi, dekorasi rumah, interior, kasur, bedding, perkakas, hardware, bahan bangunan`),
  fashion: list(`fesyen, mode, apparel, clothing, pakaian, baju, busana, busana muslim, batik, butik, boutique, sepatu, shoes, footwear,
    tas, bags, aksesoris, aksesori, accessories, perhiasan, jewelry, jewellery, jam tangan, watches, department, dept`),
  lifestyle: list(`gaya hidup, kecantikan, beauty, kosmetik, cosmetics, parfum, salon, barbershop, spa, kesehatan, health, apotek, apotik,
    pharmacy, optik, optical, olahraga, sport, sports, fitness, gym, buku, book, books, bookstore, alat tulis, stationery, hobi, hobby,
    gadget, gift, gifts, kado`),
  kids: list(`anak, anak-anak, children, bayi, baby, mainan, mainan anak, toys, playground, taman bermain, perlengkapan bayi,
    perlengkapan anak, pakaian anak, baju anak, fashion anak, ibu dan anak`),
  entertainment: list(`hiburan, bioskop, cinema, sinema, karaoke, arcade, game center, games, permainan, rekreasi, bowling, biliar`),
  culinary:
    list(`kuliner, f&b, fnb, food, beverage, beverages, makanan, minuman, restoran, restaurant, resto, rumah makan, kafe, cafe, kopi,
    kedai kopi, coffee, bakery, roti, kue, snack, camilan, dessert, es krim, fast food, cepat saji, food court, pujasera`),
});

const FILLER = /\b(toko|store|shop|pria|wanita|(wo)?men(['’]?s)?|ladies|family|keluarga)\b/gi;
const BETWEEN_PARTS = /[&/,+()]|\s(?:and|dan|[-–])\s/i;

/** The category of a trade, or of several that agree, as in `Sepatu & Tas`. */
export function categoryIn(cell: string): Category | undefined {
  const text = cell.replace(FILLER, '').replace(/\bf\s?&\s?b\b/i, 'fnb');
  const parts = text.split(BETWEEN_PARTS).filter(part => part.trim());
  const [category, ...others] = new Set(parts.map(categoryNamed));
  return categoryNamed(text) ?? (others.length === 0 ? category : undefined);
}
