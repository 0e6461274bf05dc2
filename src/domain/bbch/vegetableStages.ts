import {
  COTYLEDON_STAGE,
  DRY_PLANT_STAGES,
  LEAF_COUNT_STAGES,
  SOWING_STAGES,
  type StageRow,
} from './commonStages';

const SEEDLING_STAGES: readonly StageRow[] = [
  ...SOWING_STAGES,
  COTYLEDON_STAGE,
  ...LEAF_COUNT_STAGES,
];

export const FRUIT_VEGETABLE_STAGES: readonly StageRow[] = [
  ...SEEDLING_STAGES,
  ['21', 'Pierwszy pęd boczny', 'The first side shoot'],
  ['51', 'Pierwszy pąk lub kwiatostan', 'The first bud or truss'],
  ['55', 'Piąty pąk lub kwiatostan', 'The fifth bud or truss'],
  ['61', 'Kwitnie pierwszy kwiat lub grono', 'The first flower or truss blooms'],
  ['63', 'Kwitnie trzeci kwiat lub grono', 'The third flower or truss blooms'],
  ['65', 'Kwitnie piąty kwiat lub grono', 'The fifth flower or truss blooms'],
  ['69', 'Kwitnie dziewiąty kwiat lub grono', 'The ninth flower or truss blooms'],
  ['71', 'Pierwszy owoc wyrośnięty', 'The first fruit is full size'],
  ['75', 'Wyrośnięty piąty owoc lub piąte grono', 'The fifth fruit or truss is full size'],
  ['79', 'Wyrośnięte dziewięć owoców lub gron', 'Nine fruits or trusses are full size'],
  ['81', 'Co dziesiąty owoc wybarwiony', 'One fruit in ten is coloured'],
  ['85', 'Połowa owoców wybarwiona', 'Half the fruit is coloured'],
  ['89', 'Pełna dojrzałość', 'Full ripeness'],
  ...DRY_PLANT_STAGES,
];

export const LEAF_VEGETABLE_STAGES: readonly StageRow[] = [
  ...SEEDLING_STAGES,
  ['35', 'Rozeta w połowie wyrośnięta', 'Rosette half grown'],
  ['41', 'Zawiązuje się główka lub przyrastają liście', 'Heads start to form or leaves to bulk'],
  ['43', 'Główka lub liście mają 30% wielkości', 'Heads or leaves at 30% of their size'],
  ['45', 'Główka lub liście w połowie wyrośnięte', 'Heads or leaves half grown'],
  ['47', 'Główka lub liście mają 70% wielkości', 'Heads or leaves at 70% of their size'],
  ['49', 'Rośliny gotowe do zbioru', 'Ready to cut'],
];

export const ROOT_VEGETABLE_STAGES: readonly StageRow[] = [
  ...SEEDLING_STAGES,
  ['41', 'Korzeń zaczyna grubieć', 'Roots start to thicken'],
  ['43', 'Korzeń ma 30% średnicy', 'Roots at 30% of their width'],
  ['45', 'Korzeń ma połowę średnicy', 'Roots at half their width'],
  ['47', 'Korzeń ma 70% średnicy', 'Roots at 70% of their width'],
  ['49', 'Korzenie gotowe do zbioru', 'Roots ready to lift'],
];

export const BULB_VEGETABLE_STAGES: readonly StageRow[] = [
  ...SOWING_STAGES,
  ['10', 'Wyprostowany liścień (flaga)', 'The seed leaf stands like a whip'],
  ...LEAF_COUNT_STAGES,
  ['41', 'Nasada liści zaczyna grubieć', 'The base starts to thicken'],
  ['43', 'Cebula lub łodyga ma 30% średnicy', 'Bulb or shaft at 30% of its width'],
  ['45', 'Cebula lub łodyga ma połowę średnicy', 'Bulb or shaft at half its width'],
  ['47', 'Szczypior zaczyna się załamywać', 'Tops start to fall over'],
  ['48', 'Szczypior załamany u połowy roślin', 'Half the tops are down'],
  ['49', 'Rośliny gotowe do zbioru', 'Ready to lift'],
];
