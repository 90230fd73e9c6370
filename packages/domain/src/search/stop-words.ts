/** Words and phrases of titles and wishes that name no product. Plurals and articles need no entry. */
export const STOP_WORD_TABLE = [
  // French: grammar and greetings
  'alors, aussi, autre, avoir, bien, bonjour, ça, ce, ceci, cela, celle, celui, ces, cet, cette, chez, chose, comme',
  'contre, dans, déjà, donc, dont, elle, encore, entre, environ, est, et, être, éventuellement, genre, idéalement',
  'importe, jamais, juste, leur, mais, même, merci, moi, moins, nous, par, peu, peut, peux, plus, plutôt, que, quel',
  'quelle, quelque, qui, quoi, rien, salam, salut, selon, seulement, si, sinon, soit, son, sont, sous, stp, suis, sur',
  'surtout, svp, tous, tout, toute, très, trop, type, uniquement, voir, vos, votre, vous, etc',
  'car je, car ai, car il, car elle, car est, car on, car nous, car mon, car ma, car mes, car trop, car pas',
  // French: trading
  'accepte, acheter, aimerais, ajout, ajoute, argent, besoin, cash, cher, chère, cherche, chercher, complément, contact',
  'différence, dinar, dispo, disponible, échange, échanger, équivalent, équivalente, espèces, étudie, faire, intéresse',
  'intéressant, intéressée, million, négociable, offre, ouvert, possible, préfère, préférence, prends, prix, propose',
  'proposer, proposez, proposition, recherche, reprise, similaire, souhaite, troc, troque, urgent, valeur, vendre',
  'vends, vente, veux, voudrais',
  // French: condition and attributes
  'ancien, ancienne, ans, beau, bel, belle, blanc, blanche, bleu, bleue, boîte, bois, bon, bonne, complet, complète',
  'couleur, cuir, dernier, dernière, électrique, enfant, état, excellent, facture, femme, fille, fils, garantie',
  'garçon, grand, grande, gris, grise, homme, jaune, joli, jolie, litre, magnifique, marche, marque, marron, maximum',
  'minimum, modèle, mois, neuf, neuve, noir, noire, nouveau, nouvelle, occasion, original, originale, origine, paire',
  'parfait, petit, petite, place, pouce, presque, propre, qualité, quasi, récent, récente, rose, rouge, série, servi',
  'superbe, taille, utilisé, vert, verte, vieux, adulte, automatique, gaz, lot, sans fil',

  // English
  'accept, and, any, anything, are, but, buy, can, condition, consider, else, equal, exchange, from, have, ideally',
  'interested, just, like, looking, maybe, money, need, offer, only, open, other, please, prefer, preferably, price',
  'sale, same, sell, selling, similar, some, something, swap, thanks, that, this, trade, value, very, want, wanted',
  'will, would, you, your, big, black, blue, box, brand, cheap, electric, good, great, green, grey, inch, inches, kid',
  'large, leather, men, model, new, nice, old, perfect, red, size, small, used, white, women, working, year',
  'air, lite, max, mini, note, pro, ram, slim, smart, sport, super, ultra',

  // Arabic and Darja
  'أبحث, أبدل, أريد, أقبل, أي, أخرى, آخر, إذا, إلى, السلام, عليكم, اللي, أنا, باش, برك, بزاف, بصح, بيع, تبادل, تبديل, تبراز',
  'تكون, يكون, حاب, حابة, باغي, حاجة, حتى, خاصني, دراهم, دينار, راني, زيادة, سعر, سومة, شكرا, شوية, شيء, صحيت, عرض',
  'عروض, على, عن, عندك, عندو, عندي, غير, فرق, فقط, في, قيمة, كاش, كان, كاين, كل, كلش, كيما, لكن, ليا, مرحبا, مقابل',
  'مقايضة, ملاين, مليون, ممكن, من, نبدل, نبدلو, نبدلها, نبدله, نبراز, نبغي, نبيع, نحب, نحتاج, نحوس, نزيد, نزيدلك, تزيدلي',
  'نستحق, نشري, نقبل, هاد, هادا, هادي, هذا, هذه, واحد, واش, وحدة, يعني',
  'أبيض, أحمر, أخضر, أزرق, أسود, أصلي, أصلية, أطفال, بيضاء, جدا, جديد, جديدة, جيد, جيدة, حالة, خشب, ذكي, رجال, شابة, شباب',
  'صغير, صغيرة, غالي, غالية, قديم, قديمة, كبير, كبيرة, كحل, كهربائي, كهربائية, لتر, ماركة, مستعمل, مستعملة, مليح, مليحة',
  'ممتاز, ممتازة, نساء, نظيف, نظيفة, نقي, نقية, نوع, برو, ماكس',
  'bghit, haja, jdid, jdida, kach, mlih, mliha, nbadal, nbdel, nbedel, nhab, nhawes, nzid, rani',

  // Negations that exclude nothing
  'pourquoi pas, why not, لا بأس, لم لا, علاه لا, علاش لا',
];

/** In a title, what follows is an accessory or a purpose: "PS4 avec manette", "coque pour iPhone". */
export const COMPLEMENT_MARKERS = 'avec, livré avec, pour, for, with, مع, معاه, معاها, تاع, نتاع';

/** In a wish, what follows is refused ("pas de téléphone") or is the writer's own item ("mon vélo"). */
export const EXCLUSION_MARKERS =
  'pas, sauf, sans, ni, hormis, mon, ma, mes, no, not, except, without, my, لا, ماشي, بلا, بدون, إلا, ماعدا, ما عدا, من غير, منقبلش, مانقبلش, نقبلش, مانحبش, نحبش, مانبدلش, نبدلش, لا أريد, لا أقبل';

/** In a wish, what precedes is the writer's own item: "الفيلو تاعي". */
export const POSSESSIVE_MARKERS = 'تاعي, نتاعي, ديالي';

/** These continue a list, so an exclusion covers all of "sauf iPhone ou Samsung". */
export const LIST_SEPARATORS = 'ou, or, nor, wela, wla, أو, ولا, و';
