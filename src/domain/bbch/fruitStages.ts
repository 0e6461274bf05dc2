import {
  FLOWERING_STAGES,
  HARVESTED_STAGE,
  LEAF_COUNT_STAGES,
  type StageRow,
} from './commonStages';

const BUD_STAGES: readonly StageRow[] = [
  ['00', 'Spoczynek zimowy, pąki zamknięte', 'Winter rest, buds closed'],
  ['01', 'Pąki zaczynają nabrzmiewać', 'Buds start to swell'],
  ['03', 'Pąki w pełni nabrzmiałe', 'Buds fully swollen'],
];

const SHOOT_STAGES: readonly StageRow[] = [
  ['11', 'Rozwijają się pierwsze liście', 'The first leaves open'],
  ['19', 'Pierwsze liście w pełni wyrośnięte', 'The first leaves are full size'],
  ['31', 'Pędy zaczynają rosnąć', 'Shoots start to grow'],
  ['35', 'Pędy mają połowę długości', 'Shoots at half their length'],
  ['39', 'Pędy prawie wyrośnięte', 'Shoots almost fully grown'],
];

const TREE_FRUIT_STAGES: readonly StageRow[] = [
  ['73', 'Drugi opad zawiązków (czerwcowy)', 'June drop'],
  ['75', 'Owoce w połowie wyrośnięte', 'Fruit half grown'],
  ['77', 'Owoce mają około 70% wielkości', 'Fruit at about 70% of its size'],
  ['79', 'Owoce prawie wyrośnięte', 'Fruit almost fully grown'],
  ['81', 'Owoce zaczynają się wybarwiać', 'Fruit starts to colour'],
  ['85', 'Owoce wyraźnie wybarwione', 'Fruit well coloured'],
  ['87', 'Dojrzałość zbiorcza', 'Ready to pick'],
  ['89', 'Dojrzałość konsumpcyjna', 'Ready to eat'],
];

const AUTUMN_STAGES: readonly StageRow[] = [
  ['91', 'Pędy zakończyły wzrost, liście zielone', 'Shoots have stopped, leaves still green'],
  ['92', 'Liście zaczynają żółknąć', 'Leaves start to turn'],
  ['93', 'Liście zaczynają opadać', 'Leaves start to fall'],
  ['95', 'Połowa liści pożółkła lub opadła', 'Half the leaves have turned or fallen'],
  ['97', 'Wszystkie liście opadły', 'All leaves are down'],
  HARVESTED_STAGE,
];

export const POME_FRUIT_STAGES: readonly StageRow[] = [
  ...BUD_STAGES,
  ['07', 'Pękają pąki liściowe', 'Leaf buds break'],
  ['10', 'Mysie ucho na pąkach liściowych', 'Mouse ear on leaf buds'],
  ...SHOOT_STAGES,
  ['51', 'Nabrzmiewają pąki kwiatowe', 'Flower buds swell'],
  ['53', 'Pękanie pąków, widać zielone końce', 'Bud burst, green tips show'],
  ['54', 'Mysie ucho', 'Mouse ear'],
  ['55', 'Widać zwarte pąki kwiatowe', 'Tight cluster'],
  ['56', 'Zielony pąk', 'Green bud'],
  ['57', 'Różowy pąk (u gruszy biały)', 'Pink bud (white on pear)'],
  ['59', 'Balon, kwiaty tuż przed otwarciem', 'Balloon, flowers about to open'],
  ...FLOWERING_STAGES,
  ['71', 'Zawiązki do 10 mm, opad po kwitnieniu', 'Fruitlets up to 10 mm, first drop'],
  ['72', 'Zawiązki do 20 mm', 'Fruitlets up to 20 mm'],
  ...TREE_FRUIT_STAGES,
  ...AUTUMN_STAGES,
];

export const STONE_FRUIT_STAGES: readonly StageRow[] = [
  ...BUD_STAGES,
  ['09', 'Widać zielone końce liści', 'Green leaf tips show'],
  ...SHOOT_STAGES,
  ['51', 'Nabrzmiewają pąki kwiatowe', 'Flower buds swell'],
  ['53', 'Pękanie pąków', 'Bud burst'],
  ['55', 'Zielony pąk', 'Green bud'],
  ['57', 'Biały lub różowy pąk', 'White or pink bud'],
  ['59', 'Balon, kwiaty tuż przed otwarciem', 'Balloon, flowers about to open'],
  ...FLOWERING_STAGES,
  ['71', 'Zawiązki rosną, opad po kwitnieniu', 'Fruitlets grow, first drop'],
  ['72', 'Zawiązki zrzucają resztki kielicha', 'Fruitlets shed their shucks'],
  ...TREE_FRUIT_STAGES,
  ...AUTUMN_STAGES,
];

export const CURRANT_STAGES: readonly StageRow[] = [
  ...BUD_STAGES,
  ['07', 'Pękają pąki liściowe', 'Leaf buds break'],
  ...SHOOT_STAGES,
  ['51', 'Nabrzmiewają pąki kwiatowe', 'Flower buds swell'],
  ['53', 'Pękanie pąków', 'Bud burst'],
  ['55', 'Widać zwarte grona', 'Tight trusses show'],
  ['56', 'Grona się wydłużają', 'Trusses lengthen'],
  ['59', 'Wszystkie pąki w gronie rozdzielone', 'All buds on the truss stand apart'],
  ...FLOWERING_STAGES,
  ['71', 'Pierwsze zawiązki u nasady gron', 'First berries at the base of trusses'],
  ['75', 'Zawiązana połowa owoców', 'Half the berries have set'],
  ['79', 'Zawiązane prawie wszystkie owoce', 'Almost all berries have set'],
  ['81', 'Owoce zaczynają się wybarwiać', 'Berries start to colour'],
  ['85', 'Pierwsze owoce wybarwione', 'The first berries are coloured'],
  ['87', 'Dojrzałość zbiorcza', 'Ready to pick'],
  ['89', 'Owoce zaczynają się osypywać', 'Berries start to drop'],
  ...AUTUMN_STAGES,
];

export const STRAWBERRY_STAGES: readonly StageRow[] = [
  ['00', 'Spoczynek zimowy', 'Winter rest'],
  ['03', 'Nabrzmiewa pąk główny', 'The crown bud swells'],
  ['10', 'Wychodzi pierwszy liść', 'The first leaf appears'],
  ...LEAF_COUNT_STAGES,
  ['41', 'Pojawiają się rozłogi', 'Runners appear'],
  ['45', 'Pierwsza sadzonka ukorzeniona', 'The first runner plant has rooted'],
  ['55', 'Pąki kwiatowe na dnie rozety', 'Flower buds deep in the crown'],
  ['56', 'Kwiatostany się wydłużają', 'Trusses lengthen'],
  ['57', 'Widać pierwsze zamknięte kwiaty', 'The first closed flowers show'],
  ['59', 'Biały pąk, kwiaty tuż przed otwarciem', 'White bud, flowers about to open'],
  // The strawberry scale has no stage 69.
  ...FLOWERING_STAGES.filter(([code]) => code !== '69'),
  ['71', 'Zawiązki wystają z kielicha', 'Young fruit pushes out of the calyx'],
  ['73', 'Zielone owoce z wyraźnymi nasionami', 'Green fruit with clear seeds'],
  ['81', 'Większość owoców biała', 'Most fruit is white'],
  ['85', 'Pierwsze owoce wybarwione', 'The first fruit is coloured'],
  ['87', 'Główny zbiór', 'The main picking'],
  ['89', 'Kolejny zbiór', 'The next picking'],
  ['91', 'Po zbiorach, tworzą się pąki boczne', 'After picking, side buds form'],
  ['93', 'Stare liście zamierają', 'Old leaves die back'],
  ['97', 'Stare liście zaschnięte', 'Old leaves have dried off'],
];

export const GRAPE_STAGES: readonly StageRow[] = [
  ...BUD_STAGES,
  ['05', 'Pąki okryte brązowym kutnerem', 'Woolly bud'],
  ['09', 'Pąki pękły, widać zielone końce', 'Buds have burst, green tips show'],
  ...LEAF_COUNT_STAGES,
  ['53', 'Widać kwiatostany', 'Flower clusters show'],
  ['55', 'Kwiatostany rosną, kwiaty zbite', 'Clusters grow, flowers still packed'],
  ['57', 'Kwiaty się rozdzielają', 'Flowers move apart'],
  ['61', 'Początek kwitnienia, opadają pierwsze kołpaczki', 'Early bloom, the first caps fall'],
  ['65', 'Pełnia kwitnienia', 'Full bloom'],
  ['69', 'Koniec kwitnienia', 'Bloom is over'],
  ['71', 'Zawiązują się jagody', 'Berries set'],
  ['73', 'Jagody jak śrut, grona zaczynają zwisać', 'Shot-sized berries, bunches start to hang'],
  ['75', 'Jagody jak groch', 'Pea-sized berries'],
  ['77', 'Grona zaczynają się zamykać', 'Bunches start to close'],
  ['79', 'Grona zamknięte', 'Bunches closed'],
  ['81', 'Jagody zaczynają się wybarwiać', 'Berries start to colour'],
  ['85', 'Jagody miękną', 'Berries soften'],
  ['89', 'Dojrzałość zbiorcza', 'Ready to pick'],
  ...AUTUMN_STAGES,
];
