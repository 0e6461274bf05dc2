/** A two-digit BBCH code with its Polish and English descriptions. */
export type StageRow = readonly [code: string, polish: string, english: string];

export const SOWING_STAGES: readonly StageRow[] = [
  ['00', 'Suche nasiona, przed kiełkowaniem', 'Dry seed, before germination'],
  ['05', 'Z nasiona wychodzi korzonek', 'The first root leaves the seed'],
  ['09', 'Wschody', 'Seedlings come up'],
];

export const COTYLEDON_STAGE: StageRow = ['10', 'Rozłożone liścienie', 'Seed leaves spread out'];

export const LEAF_COUNT_STAGES: readonly StageRow[] = [
  ['11', 'Pierwszy liść', 'One leaf open'],
  ['12', 'Dwa liście', 'Two leaves open'],
  ['13', 'Trzy liście', 'Three leaves open'],
  ['14', 'Cztery liście', 'Four leaves open'],
  ['16', 'Sześć liści', 'Six leaves open'],
  ['19', 'Dziewięć liści lub więcej', 'Nine or more leaves open'],
];

export const FLOWERING_STAGES: readonly StageRow[] = [
  ['60', 'Otwierają się pierwsze kwiaty', 'The first flowers open'],
  ['61', 'Początek kwitnienia, co dziesiąty kwiat otwarty', 'Early bloom, one flower in ten open'],
  ['65', 'Pełnia kwitnienia', 'Full bloom'],
  ['67', 'Przekwitanie, większość płatków opadła', 'Bloom fades, most petals are down'],
  ['69', 'Koniec kwitnienia', 'Bloom is over'],
];

export const HARVESTED_STAGE: StageRow = ['99', 'Zebrany plon', 'The crop after harvest'];

export const DRY_PLANT_STAGES: readonly StageRow[] = [
  ['97', 'Rośliny zaschnięte', 'Plants have dried off'],
  HARVESTED_STAGE,
];

export const GENERAL_STAGES: readonly StageRow[] = [
  ['00', 'Spoczynek lub suche nasiona', 'Winter rest or dry seed'],
  ['01', 'Pąki lub nasiona zaczynają pęcznieć', 'Buds or seeds start to swell'],
  ['07', 'Pękanie pąków lub kiełkowanie', 'Buds break or seeds sprout'],
  ['09', 'Wschody lub zielone końce pąków', 'Seedlings come up or buds show green'],
  ['10', 'Liścienie lub pierwsze listki', 'Seed leaves or the first small leaves'],
  ...LEAF_COUNT_STAGES,
  ['21', 'Pierwszy pęd boczny', 'The first side shoot'],
  ['31', 'Pędy zaczynają się wydłużać', 'Shoots start to lengthen'],
  ['35', 'Pędy mają połowę długości', 'Shoots at half their length'],
  ['39', 'Pędy lub rozeta w pełni wyrośnięte', 'Shoots or rosette fully grown'],
  ['45', 'Części do zbioru w połowie wyrośnięte', 'Parts for harvest half grown'],
  ['49', 'Części do zbioru w pełni wyrośnięte', 'Parts for harvest fully grown'],
  ['51', 'Pojawiają się pąki kwiatowe', 'Flower buds appear'],
  ['55', 'Widać pojedyncze zamknięte kwiaty', 'Single closed flowers show'],
  ['59', 'Widać pierwsze płatki', 'The first petals show'],
  ...FLOWERING_STAGES,
  ['71', 'Zawiązki zaczynają rosnąć', 'Young fruit starts to grow'],
  ['75', 'Owoce w połowie wyrośnięte', 'Fruit half grown'],
  ['79', 'Prawie wszystkie owoce wyrośnięte', 'Almost all fruit fully grown'],
  ['81', 'Owoce zaczynają dojrzewać', 'Fruit starts to ripen'],
  ['85', 'Owoce wyraźnie wybarwione', 'Fruit well coloured'],
  ['89', 'Pełna dojrzałość', 'Full ripeness'],
  ['91', 'Pędy zakończyły wzrost, liście zielone', 'Shoots have stopped, leaves still green'],
  ['93', 'Liście zaczynają opadać', 'Leaves start to fall'],
  ['97', 'Liście opadły, roślina w spoczynku', 'Leaves are down, the plant rests'],
  HARVESTED_STAGE,
];
