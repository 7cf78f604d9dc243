import { fold } from '../../../domain/util/fold';

/** Words for a power plant, a unit or a company, in the languages of the registries. */
const GENERIC_WORDS = new Set(
  `power plant plants station stations project energy center centre facility generating generation
   thermal electric electricity combined cycle gas coal fired oil diesel turbine steam heat chp ccgt
   ocgt cogen cogeneration tpp unit units phase and the company limited ltd llc inc pty plc
   wind solar farm hydro hydroelectric dam nuclear park
   kraftwerk heizkraftwerk grosskraftwerk gud hkw block werk anlage gmbh stadtwerke
   centrale central centrala termoelettrica termoelectrica termica ciclo combinato combinado ccc
   cogenerazione cogeneracion stabilimento impianto energia energie spa srl del della des
   elektrownia elektrocieplownia oddzial zaklad elektrarna teplarna termoelektrarna`.split(/\s+/),
);

const MIN_WORD_LENGTH = 3;

/** Tells the units or plants of one name apart, as in "Loy Yang B" or "Boxberg III". */
const DESIGNATOR = /^(\d{1,2}|[a-d]|i{1,3}|iv|vi{0,3})$/;

/** "Plant" at the end of a Dutch, Danish or Swedish name. */
const GENERIC_SUFFIX = /(centrale|vaerket|verket)$/;

/** The distinctive words of a name. "Lünen" and "Luenen" give the same word. */
export function listNameWords(name: string): string[] {
  const words = stripDesignators(name)
    .split(' ')
    .filter((word) => !GENERIC_WORDS.has(word))
    .map((word) => word.replace(GENERIC_SUFFIX, '').replace(/([aou])e/g, '$1'))
    .filter((word) => word.length >= MIN_WORD_LENGTH);
  return [...new Set(words)];
}

/** The folded name without its designators. */
export function stripDesignators(name: string): string {
  return fold(name)
    .split(' ')
    .filter((word) => !DESIGNATOR.test(word))
    .join(' ');
}

/** Whether both names have designators, and none in common. */
export function hasOtherDesignator(name: string, otherName: string): boolean {
  const [own, other] = [name, otherName].map((text) =>
    fold(text)
      .split(' ')
      .filter((word) => DESIGNATOR.test(word)),
  );
  return own.length > 0 && other.length > 0 && !own.some((word) => other.includes(word));
}
