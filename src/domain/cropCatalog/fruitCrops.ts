import type { CropSection } from './types';

export const FRUIT_CROPS: readonly CropSection[] = [
  {
    group: 'pomeFruit',
    bbchScale: 'pomeFruit',
    rows: [
      ['jabłoń', 'apple', 'MABSD', ['jabłka', 'sady jabłoniowe']],
      ['grusza', 'pear', 'PYUCO', ['gruszki']],
      ['grusza azjatycka', 'Asian pear', 'PYUPY', ['grusza chińska']],
      ['pigwa', 'quince', 'CYDOB'],
      ['nieszpułka zwyczajna', 'medlar', 'MSPGE', ['nieszpułka']],
    ],
  },
  {
    group: 'stoneFruit',
    bbchScale: 'stoneFruit',
    rows: [
      ['wiśnia', 'sour cherry', 'PRNCE', ['wiśnie']],
      ['czereśnia', 'sweet cherry', 'PRNAV', ['czereśnie']],
      ['śliwa', 'plum', 'PRNDO', ['śliwki']],
      ['brzoskwinia', 'peach', 'PRNPS', ['brzoskwinie']],
      ['nektarynka', 'nectarine', 'PRNPN', ['nektaryny']],
      ['morela', 'apricot', 'PRNAR'],
    ],
  },
  {
    group: 'nut',
    bbchScale: 'general',
    rows: [
      ['leszczyna', 'hazelnut', 'CYLAV', ['orzech laskowy']],
      ['orzech włoski', 'walnut', 'IUGRE'],
      ['kasztan jadalny', 'sweet chestnut', 'CSNSA'],
    ],
  },
  {
    group: 'berry',
    bbchScale: 'strawberry',
    rows: [
      ['truskawka', 'strawberry', 'FRAAN', ['truskawki']],
      ['poziomka', 'wild strawberry', 'FRAVE'],
    ],
  },
  {
    group: 'berry',
    bbchScale: 'currant',
    rows: [
      ['porzeczka czarna', 'blackcurrant', 'RIBNI', ['porzeczka', 'czarna porzeczka']],
      ['porzeczka czerwona', 'redcurrant', 'RIBRU', ['porzeczka', 'porzeczka zwyczajna']],
      ['porzeczka biała', 'white currant', 'RIBRU', ['porzeczka', 'porzeczka zwyczajna']],
      ['agrest', 'gooseberry', 'RIBUC'],
      ['porzeczkoagrest', 'jostaberry', 'RIBNG'],
    ],
  },
  {
    group: 'berry',
    bbchScale: 'general',
    rows: [
      ['malina', 'raspberry', 'RUBID', ['maliny']],
      ['jeżyna', 'blackberry', 'RUBFR'],
      ['malinojeżyna', 'loganberry', 'RUBLO'],
      ['borówka wysoka', 'highbush blueberry', 'VACCO', ['borówka', 'borówka amerykańska']],
      ['borówka brusznica', 'lingonberry', 'VACVI', ['borówka czerwona']],
      ['borówka czarna', 'bilberry', 'VACMY'],
      ['żurawina', 'cranberry', 'VACMA'],
      ['aronia', 'chokeberry', 'ABOME'],
      ['jagoda kamczacka', 'haskap', 'LONCO', ['suchodrzew jadalny']],
      ['bez czarny', 'elderberry', 'SAMNI'],
      ['rokitnik', 'sea buckthorn', 'HIORH'],
      ['świdośliwa', 'saskatoon', 'AMEAL'],
      ['aktinidia', 'kiwiberry', 'ATIAR', ['aktinidia ostrolistna', 'mini kiwi']],
      ['dereń jadalny', 'cornelian cherry', 'CRWMS'],
      ['pigwowiec', 'flowering quince', 'CNMJA', ['pigwowiec japoński']],
      ['morwa', 'mulberry', 'MORAL'],
    ],
  },
  {
    group: 'grape',
    bbchScale: 'grape',
    rows: [['winorośl', 'grapevine', 'VITVI', ['winogrona']]],
  },
];
